import type { Dashboard } from '@fees/core/api/totals';
import { formatMonth, monthName, monthOf, type Month } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { colors, space } from '../../theme';
import { AppText, Column, FittedFigure, Icon, ProgressBar, Row, Touchable } from '../ui';

interface Props {
  month: Month;
  /** Missing while it is unknown, which is never drawn as 0. */
  figures: Dashboard | undefined;
}

const CHEVRON = 18;
const FIGURE_INSET = 2 * space.lg + space.xs + CHEVRON;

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
  const hasOtherMonths =
    figures && figures.overdue > (month === monthOf(figures.today) ? figures.overdueThisMonth : 0);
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
          <FittedFigure value={amount} tone="onSolid" size={34} inset={FIGURE_INSET} />
          <Icon name="chevron-forward" size={CHEVRON} color={colors.onPrimaryMuted} />
        </Row>
      </Touchable>
      {hasOtherMonths ? (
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
