import { MAX_BACK_BILLED_MONTHS } from '@fees/core/api/fees';
import { addMonths, formatDay, formatMonth, monthOf, type Month } from '@fees/core/calendar';
import type { FeeOutlook } from '@fees/core/ledger/outlook';
import type { DueTerms } from '@fees/core/ledger/types';
import { sumOf, type Money } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';
import { AppText, Card, Divider, KeyValue, Notice } from '../ui';

const LINES_SHOWN = 4;

interface Props {
  outlook: FeeOutlook;
  openingBalance: Money;
  onBackBill: (from: Month) => void;
}

const totalOf = (dues: DueTerms[]): Money => sumOf(dues, (due) => due.amount);

export function FeeOutlookCard({ outlook, openingBalance, onBackBill }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const { raised, next, leftOut } = outlook;
  const shown = raised.length > LINES_SHOWN + 1 ? raised.slice(0, LINES_SHOWN) : raised;
  const rest = raised.slice(shown.length);
  const lines = raised.length + (openingBalance ? 1 : 0);
  const earliest = addMonths(monthOf(today), -MAX_BACK_BILLED_MONTHS);
  const reachable = leftOut.map((due) => monthOf(due.dueDate)).find((month) => month >= earliest);

  return (
    <Card gap={space.sm}>
      <AppText variant="overline" tone="primary">
        {t('fees.preview.title')}
      </AppText>
      {lines === 0 ? <AppText>{t('fees.preview.nothing')}</AppText> : null}
      {openingBalance ? (
        <KeyValue
          label={t('fees.terms.opening')}
          hint={t('fees.preview.overdueAtOnce')}
          value={money(openingBalance)}
        />
      ) : null}
      {shown.map((due) => (
        <KeyValue
          key={due.dueDate}
          label={due.periodLabel}
          hint={
            due.payBy < today
              ? t('fees.preview.overdueAtOnce')
              : t('fees.preview.payBy', { date: formatDay(due.payBy) })
          }
          value={money(due.amount)}
        />
      ))}
      {rest.length > 0 ? (
        <KeyValue
          label={t('fees.preview.between', { count: rest.length })}
          value={money(totalOf(rest))}
        />
      ) : null}
      {lines > 1 ? (
        <>
          <Divider />
          <KeyValue
            strong
            label={t('fees.preview.total')}
            value={money(totalOf(raised) + openingBalance)}
          />
        </>
      ) : null}
      {next ? (
        <AppText variant="hint">
          {t('fees.preview.next', {
            amount: money(next.amount),
            period: next.periodLabel,
            date: formatDay(next.dueDate),
          })}
        </AppText>
      ) : null}
      {leftOut.length > 0 ? (
        <Notice
          message={t('fees.preview.leftOut', {
            count: leftOut.length,
            first: leftOut[0]?.periodLabel ?? '',
            last: leftOut.at(-1)?.periodLabel ?? '',
            amount: money(totalOf(leftOut)),
          })}
          action={
            reachable
              ? {
                  label: t('fees.preview.backBill', { month: formatMonth(reachable) }),
                  onPress: () => onBackBill(reachable),
                }
              : undefined
          }
        />
      ) : null}
    </Card>
  );
}
