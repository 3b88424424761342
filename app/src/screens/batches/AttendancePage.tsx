import { tallyOf, type Mark } from '@fees/core/api/attendance';
import type { Batch } from '@fees/core/api/batches';
import type { RosterEntry } from '@fees/core/api/students';
import { formatDay, type Day } from '@fees/core/calendar';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkToggle } from '../../components/attendance/MarkToggle';
import { WithBatch } from '../../components/batches/WithBatch';
import {
  AppText,
  askToDiscard,
  Button,
  DateSheet,
  ListPage,
  Notice,
  Row,
  RowCard,
  showToast,
} from '../../components/ui';
import { useRegister } from '../../hooks/useAttendance';
import { useCan } from '../../hooks/useMembership';
import { useRoster } from '../../hooks/useRoster';
import { useToday } from '../../hooks/useToday';
import { useGo, useParams } from '../../navigation/useGo';
import { haptics } from '../../platform/haptics';

function BatchRegister({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const go = useGo();
  const can = useCan();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [pickingDate, setPickingDate] = useState(false);
  const { query, marks, dirty, setMarks, discard, save } = useRegister(batch, date);
  const saved = query.data?.marks;
  const roster = useRoster(
    useCallback(
      (everyone: RosterEntry[]) => {
        // Whoever was marked that day stays on its roster after leaving the batch.
        const marked = new Set(saved?.map(({ studentId }) => studentId));
        return everyone.filter(
          ({ id, status, batchIds }) =>
            marked.has(id) || (status === 'active' && batchIds.includes(batch.id)),
        );
      },
      [saved, batch.id],
    ),
  );
  const ids = roster.data?.pages[0]?.items.map(({ id }) => id) ?? [];
  const unmarked = ids.filter((id) => !marks.has(id));
  const summary = [
    t('batches.attendance.tally', { ...tallyOf(ids.map((id) => marks.get(id))) }),
    ...(unmarked.length > 0 ? [t('batches.attendance.unmarked', { count: unmarked.length })] : []),
  ].join(' · ');

  usePreventRemove(dirty, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });

  function tap(studentIds: string[], mark: Mark): void {
    haptics.tick();
    setMarks(studentIds, mark);
  }

  async function openDate(day: Day): Promise<void> {
    if (day === date || (dirty && !(await askToDiscard()))) return;
    discard();
    setDate(day);
  }

  async function submit(): Promise<void> {
    showToast(t((await save(summary)) ? 'batches.attendance.saved' : 'batches.attendance.queued'));
  }

  return (
    <>
      <ListPage
        title={t('batches.attendance.title')}
        subtitle={batch.name}
        query={roster}
        listHeader={
          <>
            <Row spread wrap>
              <Button
                small
                variant="outline"
                icon="calendar-outline"
                label={formatDay(date)}
                spokenLabel={t('batches.attendance.date', { date: formatDay(date) })}
                onPress={() => setPickingDate(true)}
              />
              <Button
                small
                variant="soft"
                tone="success"
                icon="checkmark-done"
                label={t(
                  unmarked.length === ids.length || unmarked.length === 0
                    ? 'batches.attendance.allPresent'
                    : 'batches.attendance.restPresent',
                )}
                disabled={ids.length === 0 || query.isLoading}
                onPress={() => tap(unmarked.length > 0 ? unmarked : ids, 'present')}
              />
            </Row>
            {!saved && (query.isPaused || query.isError) ? (
              <Notice tone="info" message={t('batches.attendance.unknown')} />
            ) : null}
          </>
        }
        renderItem={({ id, name, payerName }) => (
          <RowCard
            title={name}
            subtitle={payerName}
            trailing={
              <MarkToggle name={name} value={marks.get(id)} onChange={(mark) => tap([id], mark)} />
            }
          />
        )}
        empty={{
          icon: 'people-outline',
          title: t('batches.detail.emptyTitle'),
          message: t('batches.attendance.emptyMessage'),
          action: can('students') &&
            !batch.archived && {
              icon: 'person-add-outline',
              label: t('batches.detail.newStudent'),
              onPress: () => go.to('StudentForm', { batchId: batch.id }),
            },
        }}
        footer={
          ids.length > 0 ? (
            <>
              <AppText variant="hint" align="center">
                {summary}
              </AppText>
              <Button label={t('batches.attendance.save')} disabled={!dirty} onPress={submit} />
            </>
          ) : undefined
        }
      />
      <DateSheet
        visible={pickingDate}
        title={t('batches.attendance.title')}
        value={date}
        max={today}
        onChange={(day) => void openDate(day)}
        onClose={() => setPickingDate(false)}
      />
    </>
  );
}

export function AttendancePage(): ReactElement {
  const { batchId } = useParams('Attendance');
  return (
    <WithBatch batchId={batchId}>
      {(batch) => <BatchRegister key={batch.id} batch={batch} />}
    </WithBatch>
  );
}
