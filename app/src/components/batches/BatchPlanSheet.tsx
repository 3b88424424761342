import type { Batch } from '@fees/core/api/batches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeePlans } from '../../hooks/useFeePlans';
import { useMoney } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { planOption } from '../plans/planWords';
import { OptionSheet } from '../ui';

interface Props {
  batch: Batch;
  onClose: () => void;
}

/** Asks which fee plan, then opens its form with the batch already chosen. */
export function BatchPlanSheet({ batch, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const { data: plans = [] } = useFeePlans();
  return (
    <OptionSheet
      visible
      title={t('batches.detail.enrol')}
      options={plans.filter(({ retired }) => !retired).map((plan) => planOption(plan, money))}
      selected={[]}
      onPick={(planId) => go.to('PlanStudents', { planId, batchId: batch.id })}
      action={{ label: t('plans.create'), onPress: () => go.to('FeePlanForm') }}
      onClose={onClose}
    />
  );
}
