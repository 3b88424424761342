import type { FeeStatus } from '@fees/core/ledger/status';
import { formatPhone } from '@fees/core/phone';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import type { ListedStudent } from '../../hooks/useStudents';
import { useGo } from '../../navigation/useGo';
import type { Tone } from '../../theme';
import { RowCard } from '../ui';

const STATUS_TONES: Record<FeeStatus, Tone> = {
  overdue: 'danger',
  partial: 'info',
  pending: 'warning',
  paid: 'success',
};

export const StudentLine = memo(function StudentLine({
  student,
  trailing,
}: {
  student: ListedStudent;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const { id, name, payerName, payerPhone, phoneValid, balance, feeStatus } = student;
  const flag = phoneValid === false && t(payerPhone ? 'students.badPhone' : 'students.noPhone');
  const payer = payerName || (flag ? '' : formatPhone(payerPhone));
  return (
    <RowCard
      initials={name}
      title={name}
      subtitle={[payer, flag].filter(Boolean).join(' · ')}
      amount={balance ? money(balance) : undefined}
      badge={
        feeStatus && { label: t(`students.status.${feeStatus}`), tone: STATUS_TONES[feeStatus] }
      }
      trailing={trailing}
      onPress={() => go.to('StudentDetail', { studentId: id })}
    />
  );
});
