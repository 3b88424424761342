import { attendedPercent, MARKS, tallyOf, type StudentAttendance } from '@fees/core/api/attendance';
import {
  dayIn,
  dayNumber,
  firstDay,
  formatDay,
  lastDay,
  monthOf,
  weekdayOf,
  type Day,
  type Month,
} from '@fees/core/calendar';
import chunk from 'lodash/chunk';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStudentAttendance } from '../../hooks/useAttendance';
import { useToday } from '../../hooks/useToday';
import { useGo } from '../../navigation/useGo';
import { space, tones } from '../../theme';
import {
  AppText,
  Badge,
  BlankSlate,
  Card,
  Column,
  MonthSwitcher,
  ProgressBar,
  QueryFallback,
  Row,
} from '../ui';
import { MARK_TONES } from './MarkToggle';

type Marks = StudentAttendance['marks'];

/** The month's days in rows of seven from Sunday, with null in the cells outside it. */
function weeksOf(month: Month): (Day | null)[][] {
  const lead = weekdayOf(firstDay(month));
  const days = dayNumber(lastDay(month));
  const cells = Array.from({ length: Math.ceil((lead + days) / 7) * 7 }, (_, index) =>
    index >= lead && index < lead + days ? dayIn(month, index - lead + 1) : null,
  );
  return chunk(cells, 7);
}

function DayCell({ day, marks }: { day: Day; marks: Marks }): ReactElement {
  const { t } = useTranslation();
  const own = marks.filter(({ date }) => date === day).map(({ mark }) => mark);
  // With two classes on one day, the colour shows the worse mark and the letters show both.
  const worst = (['absent', 'late', 'present'] as const).find((mark) => own.includes(mark));
  const tone = worst && MARK_TONES[worst];
  const words = own.map((mark) => t(`batches.attendance.marks.${mark}`)).join(', ');
  return (
    <View
      {...(tone && { accessible: true, role: 'img', 'aria-label': `${formatDay(day)}: ${words}` })}
      style={[styles.cell, tone && { backgroundColor: tones[tone].soft }]}
    >
      <AppText variant="chip" tone={tone ?? 'muted'}>
        {dayNumber(day)}
      </AppText>
      {tone ? (
        <AppText variant="caption" tone={tone}>
          {own.map((mark) => t(`batches.attendance.letters.${mark}`)).join('')}
        </AppText>
      ) : null}
    </View>
  );
}

export function AttendanceTab({ student }: { student: { id: string } }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const query = useStudentAttendance(student.id, month);
  if (!query.data || (query.isPlaceholderData && query.isPaused))
    return <QueryFallback query={query} shape="card" />;
  const { percent, tally, marks } = query.data;
  if (percent === null)
    return (
      <BlankSlate
        icon="calendar-outline"
        title={t('batches.attendance.noneTitle')}
        message={t('batches.attendance.noneMessage')}
        action={{ label: t('batches.attendance.seeBatches'), onPress: () => go.to('Batches') }}
      />
    );
  const inMonth = attendedPercent(tallyOf(marks.map(({ mark }) => mark)));
  return (
    <Column>
      <Card>
        <Row spread>
          <AppText variant="strong">{t('batches.attendance.attended')}</AppText>
          <AppText variant="title">{t('batches.attendance.percent', { percent })}</AppText>
        </Row>
        <ProgressBar value={percent / 100} label={t('batches.attendance.attended')} />
        <Row wrap gap={6}>
          {MARKS.map((mark) => (
            <Badge
              key={mark}
              tone={MARK_TONES[mark]}
              label={`${t(`batches.attendance.marks.${mark}`)} ${tally[mark]}`}
            />
          ))}
        </Row>
        <AppText variant="hint">{t('batches.attendance.lateCounts')}</AppText>
      </Card>
      <Card gap={space.xs}>
        <MonthSwitcher month={month} onChange={setMonth} max={thisMonth} />
        <Row gap={space.xs}>
          {t('batches.attendance.weekdays')
            .split(' ')
            .map((weekday) => (
              <AppText
                key={weekday}
                variant="caption"
                tone="muted"
                align="center"
                style={styles.weekday}
              >
                {weekday}
              </AppText>
            ))}
        </Row>
        {weeksOf(month).map((week) => (
          <Row key={week.find(Boolean)} gap={space.xs}>
            {week.map((day, index) =>
              day ? (
                <DayCell key={day} day={day} marks={marks} />
              ) : (
                <View key={index} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
        {query.isPlaceholderData ? null : (
          <AppText variant="hint" align="center">
            {inMonth === null
              ? t('batches.attendance.noneInMonth')
              : t('batches.attendance.thisMonth', { percent: inMonth })}
          </AppText>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
