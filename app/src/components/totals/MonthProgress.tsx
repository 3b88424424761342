import type { Dashboard } from '@fees/core/api/totals';
import { formatMonth, monthName, monthOf, type Month } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { colors, space } from '../../theme';
import { AppText, Column, Icon, ProgressBar, Row, Touchable } from '../ui';

interface Props {
  month: Month;
  /** Missing while it is unknown, which is never drawn as 0. */
  figures: Dashboard | undefined;
}

export function MonthProgress({ month, figures }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const go = useGo();
  const amount = figures ? money(figures.stillToCollect) : '–';
  const {
    billed = 0,
    paid = 0,
    waived = 0,
    students = 0,
    studentsPaid = 0,
  } = figures?.progress ?? {};
  const paidOfBilled = [
    t('dashboard.paidOfBilled', {
      paid: money(paid),
      billed: money(billed),
      month: monthName(month),
    }),
    ...(waived > 0 ? [t('dashboard.waivedToo', { amount: money(waived) })] : []),
  ].join(' · ');
  return (
    <Column gap={space.sm}>
      <Touchable
        aria-label={`${t('dashboard.stillToCollect')}, ${amount}`}
        onPress={() => go.to('Dues', { filter: 'toCollect', month })}
      >
        <AppText variant="overline" tone="onPrimaryMuted">
          {t('dashboard.stillToCollect')}
        </AppText>
        <Row gap={space.xs}>
          <AppText
            variant="figure"
            tone="onSolid"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.amount}
          >
            {amount}
          </AppText>
          <Icon name="chevron-forward" size={18} color={colors.onPrimaryMuted} />
        </Row>
      </Touchable>
      {figures && figures.overdue > 0 && month !== monthOf(figures.today) ? (
        <AppText variant="hint" tone="onPrimaryMuted">
          {t('dashboard.withOverdue')}
        </AppText>
      ) : null}
      {billed > 0 ? (
        <>
          <ProgressBar onDark value={(paid + waived) / billed} label={paidOfBilled} />
          <Column gap={0}>
            <AppText variant="chip" tone="onSolid">
              {paidOfBilled}
            </AppText>
            <AppText variant="hint" tone="onPrimaryMuted">
              {t('dashboard.studentsPaid', { paid: studentsPaid, count: students })}
            </AppText>
          </Column>
        </>
      ) : null}
      {figures && billed === 0 ? (
        <AppText variant="hint" tone="onPrimaryMuted">
          {t('dashboard.nothingBilled', { month: formatMonth(month) })}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1, fontSize: 34, lineHeight: 42 },
});
