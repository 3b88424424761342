import { isBlocked, type ImportRow } from '@fees/core/api/imports';
import { formatDay } from '@fees/core/calendar';
import { formatPhone } from '@fees/core/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { joinFacts } from '../../i18n/joinFacts';
import { AppText, Button, Column, RowCard } from '../ui';

const ROWS_AT_ONCE = 25;
const BADGE_TONES = {
  blocked: 'danger',
  new: 'success',
  extraFee: 'info',
  skipped: 'neutral',
} as const;

function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { student, line } = row;
  const problems = [...row.problems].sort((a, b) => Number(b.blocks) - Number(a.blocks));
  const state = isBlocked(row) ? 'blocked' : row.outcome;
  const discount = student.discountPercent
    ? `${student.discountPercent}%`
    : student.discount > 0 && money(student.discount);
  const details = [
    student.payerName,
    student.phoneValid && formatPhone(student.payerPhone),
    student.feePlan,
    discount && t('imports.off', { discount }),
    student.startDate && t('imports.from', { date: formatDay(student.startDate) }),
    student.openingBalance > 0 && t('imports.owes', { amount: money(student.openingBalance) }),
  ];
  return (
    <RowCard
      title={student.name || t('imports.noName')}
      subtitle={joinFacts([t('imports.line', { line }), student.batch])}
      amount={student.fee === null ? undefined : money(student.fee)}
      badge={{ label: t(`imports.badges.${state}`), tone: BADGE_TONES[state] }}
    >
      <Column gap={4}>
        {state === 'skipped' ? null : <AppText variant="hint">{joinFacts(details)}</AppText>}
        {problems.map(({ field, message, blocks }) => (
          <AppText key={field + message} variant="hint" tone={blocks ? 'danger' : 'warning'}>
            {message}
          </AppText>
        ))}
      </Column>
    </RowCard>
  );
}

interface Props {
  rows: readonly ImportRow[];
  atFirst?: number;
}

export function ImportRows({ rows, atFirst = ROWS_AT_ONCE }: Props): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <>
      {rows.slice(0, shown).map((row) => (
        <ImportRowCard key={row.line} row={row} />
      ))}
      {rows.length > shown ? (
        <Button
          variant="soft"
          label={t('imports.showMore', { count: rows.length - shown })}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      ) : null}
    </>
  );
}
