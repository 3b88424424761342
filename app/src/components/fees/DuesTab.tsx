import { BILLING_NEED } from '@fees/core/api/fees';
import type { Student } from '@fees/core/api/students';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/useMembership';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { useFeesAndDues } from '../../hooks/useStudentFees';
import { useGo } from '../../navigation/useGo';
import { RefundButton } from '../payments/RefundButton';
import { AppText, Button, Column, Notice, QueryFallback, SectionHeading } from '../ui';
import { NewChargeSheet, NewFeeSheet, OpeningBalanceSheet } from './AdditionSheets';
import { DueGroup } from './DueGroup';
import { FeeCard } from './FeeCard';
import { OwedCard } from './OwedCard';

const SHEETS = { fee: NewFeeSheet, charge: NewChargeSheet, opening: OpeningBalanceSheet };
const DUES_AT_FIRST = 3;

/** What a student owes, due by due, and the fees that it comes from. */
export function DuesTab({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const query = useFeesAndDues(student.id);
  const queued = useOutboxEntries<{ studentId: string }>('payment');
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const record = (
    <Button
      icon="cash-outline"
      label={t('payments.record')}
      onPress={() => go.to('RecordPayment', { studentId: student.id })}
    />
  );

  // A payment can be taken offline, even if the dues were never loaded.
  if (!query.data) {
    return (
      <Column>
        <QueryFallback query={query} />
        {query.isLoading ? null : record}
      </Column>
    );
  }

  const { fees } = query.data;
  const dues = query.data.dues.filter((due) => due.kind !== 'credit');
  const begun = dues.filter((due) => !due.upcoming);
  const credit = -(query.data.dues.find((due) => due.kind === 'credit')?.amount ?? 0);
  const mayBill = can(BILLING_NEED) && student.status === 'active';

  return (
    <Column>
      <OwedCard account={query.data}>
        {queued.some(({ body }) => body.studentId === student.id) ? (
          <Notice tone="warning" message={t('fees.tab.unsynced')} />
        ) : null}
        {record}
        {student.status === 'archived' ? <RefundButton student={student} advance={credit} /> : null}
        {mayBill ? (
          <Button
            small
            variant="soft"
            icon="add"
            label={t('fees.charge.add')}
            onPress={() => setSheet('charge')}
          />
        ) : null}
      </OwedCard>
      <DueGroup
        title={t('fees.tab.toPay')}
        icon="time-outline"
        dues={begun.filter((due) => due.unsettled > 0)}
      />
      <DueGroup
        title={t('fees.tab.upcoming')}
        icon="calendar-outline"
        dues={dues.filter((due) => due.upcoming)}
        atFirst={DUES_AT_FIRST}
      />
      <DueGroup
        title={t('fees.tab.settled')}
        icon="checkmark-done-outline"
        dues={begun.filter((due) => due.unsettled === 0).reverse()}
        atFirst={DUES_AT_FIRST}
      />
      <SectionHeading
        title={t('fees.tab.fees')}
        icon="pricetags-outline"
        action={mayBill ? { label: t('fees.fee.add'), onPress: () => setSheet('fee') } : undefined}
      />
      {fees.length === 0 ? <AppText tone="muted">{t('fees.tab.noFees')}</AppText> : null}
      {fees.map((fee) => (
        <FeeCard key={fee.id} fee={fee} student={student} />
      ))}
      {mayBill && !dues.some((due) => due.kind === 'opening') ? (
        <Button
          small
          variant="text"
          label={t('fees.charge.addOpening')}
          onPress={() => setSheet('opening')}
        />
      ) : null}
      {OpenSheet ? (
        <OpenSheet student={student} fees={fees} onClose={() => setSheet(undefined)} />
      ) : null}
    </Column>
  );
}
