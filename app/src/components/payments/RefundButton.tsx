import type { Student } from '@fees/core/api/students';
import type { Money } from '@fees/core/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/useMembership';
import { Button } from '../ui';
import { RefundSheet } from './RefundSheet';

interface Props {
  student: Student;
  advance: Money;
}

/** Shown to the owner, while there is an advance to give back. */
export function RefundButton({ student, advance }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffered = useCan()('owner') && advance > 0;
  const [refunding, setRefunding] = useState(false);
  return (
    <>
      {isOffered ? (
        <Button
          small
          variant="soft"
          label={t('payments.refund.open')}
          onPress={() => setRefunding(true)}
        />
      ) : null}
      {refunding ? (
        <RefundSheet student={student} advance={advance} onClose={() => setRefunding(false)} />
      ) : null}
    </>
  );
}
