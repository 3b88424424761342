import { formatDay, formatMonth, monthName } from '@fees/core/calendar';
import { sumOf } from '@fees/core/money';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import type { FeesAndDues } from '../../hooks/useStudentFees';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';
import { AppText, Card, Column, FittedFigure, IconTile, KeyValue, Row } from '../ui';

const TILE = 44;
const FIGURE_INSET = 4 * space.gutter + space.md + TILE;

/** What is owed now, or how far the student is paid. */
export function OwedCard({
  account,
  children,
}: {
  account: FeesAndDues;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const thisYear = useToday().slice(0, 4);
  const { dues, paidThrough, nextToPay } = account;
  const owed = sumOf(dues, (due) => (due.upcoming ? 0 : due.unsettled));
  const overdue = sumOf(dues, (due) => (due.status === 'overdue' ? due.unsettled : 0));
  const credit = dues.find((due) => due.kind === 'credit');
  const month =
    paidThrough && (paidThrough.startsWith(thisYear) ? monthName : formatMonth)(paidThrough);

  return (
    <Card>
      {owed > 0 ? (
        <Row>
          <Column gap={2} grow>
            <AppText variant="label" tone="muted">
              {t('fees.tab.owedNow')}
            </AppText>
            <FittedFigure
              value={money(owed)}
              tone={overdue > 0 ? 'danger' : 'primary'}
              inset={FIGURE_INSET}
            />
            {overdue > 0 ? (
              <AppText variant="hint" tone="danger">
                {overdue === owed
                  ? t('fees.tab.allOverdue')
                  : t('fees.tab.overdue', { amount: money(overdue) })}
              </AppText>
            ) : null}
          </Column>
          <IconTile
            icon={overdue > 0 ? 'alert-circle-outline' : 'time-outline'}
            tone={overdue > 0 ? 'danger' : 'warning'}
            size={TILE}
          />
        </Row>
      ) : (
        <Row>
          <IconTile icon="checkmark-circle-outline" tone="success" size={TILE} />
          <Column gap={2} grow>
            <AppText variant="heading" tone="success">
              {month ? t('fees.tab.paidThrough', { month }) : t('fees.tab.nothingOwed')}
            </AppText>
            {nextToPay ? (
              <AppText variant="hint">
                {t('fees.tab.next', {
                  amount: money(nextToPay.amount),
                  date: formatDay(nextToPay.payBy),
                })}
              </AppText>
            ) : null}
          </Column>
        </Row>
      )}
      {credit ? (
        <KeyValue
          label={t('fees.tab.credit')}
          hint={t('fees.tab.creditHint')}
          value={money(-credit.amount)}
          tone="success"
        />
      ) : null}
      {children}
    </Card>
  );
}
