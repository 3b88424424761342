import { isOneTime } from '@fees/core/ledger/periods';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceHistory, TermsCard } from '../../components/plans/PlanFacts';
import { PriceSheet } from '../../components/plans/PriceSheet';
import {
  Button,
  confirm,
  FigureCard,
  FigureGrid,
  Notice,
  Page,
  SectionHeading,
  showToast,
} from '../../components/ui';
import { useDeletePlan, useEditPlan, useFeePlan } from '../../hooks/useFeePlans';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useGo, useParams } from '../../navigation/useGo';

export function FeePlanDetailPage(): ReactElement {
  const { t } = useTranslation();
  const { planId } = useParams('FeePlanDetail');
  const [go, money, isOwner] = [useGo(), useMoney(), useCan()('owner')];
  const [query, edit, remove] = [useFeePlan(planId), useEditPlan(planId), useDeletePlan(planId)];
  const [repricing, setRepricing] = useState(false);
  const { data } = query;
  const name = data?.name ?? t('plans.one');

  async function retire(): Promise<void> {
    const question = {
      title: t('plans.detail.retireTitle', { name }),
      message: t('plans.detail.retireMessage'),
      confirmLabel: t('plans.detail.retire'),
    };
    if (await confirm(question)) await edit.mutateAsync({ retired: true });
  }

  async function deletePlan(): Promise<void> {
    const question = {
      title: t('plans.detail.deleteTitle', { name }),
      message: t('plans.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await remove.mutateAsync();
    showToast(t('plans.detail.deleted'));
    go.back();
  }

  const ownerTools: Pick<ComponentProps<typeof Page>, 'actions' | 'menu' | 'footer'> | undefined =
    data && {
      actions: [
        {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => go.to('FeePlanForm', { planId }),
        },
      ],
      menu: [
        {
          icon: 'copy-outline',
          label: t('plans.detail.duplicate'),
          onPress: () => go.to('FeePlanForm', { copyOf: planId }),
        },
        !data.retired && {
          icon: 'archive-outline',
          label: t('plans.detail.retire'),
          onPress: retire,
        },
        !data.used && {
          icon: 'trash-outline',
          label: t('common.delete'),
          tone: 'danger',
          onPress: deletePlan,
        },
      ],
      footer: data.retired ? (
        <Button
          icon="refresh"
          label={t('plans.detail.bringBack')}
          onPress={() => edit.mutateAsync({ retired: false })}
        />
      ) : (
        <Button
          icon="people-outline"
          label={t('plans.enrol.title')}
          onPress={() => go.to('PlanStudents', { planId })}
        />
      ),
    };

  return (
    <Page title={name} query={query} shape="figures" {...(isOwner && ownerTools)}>
      {(plan) => (
        <>
          {plan.retired ? (
            <Notice tone="warning" message={t('plans.detail.retiredNotice')} />
          ) : null}
          <FigureGrid>
            <FigureCard
              icon="people-outline"
              label={t('plans.detail.students', { count: plan.studentCount })}
              value={String(plan.studentCount)}
              hint={t('plans.detail.onIt')}
            />
            <FigureCard
              icon="wallet-outline"
              tone="success"
              label={t(isOneTime(plan) ? 'plans.detail.total' : 'plans.detail.monthly')}
              value={money(plan.income)}
              hint={t('plans.detail.afterDiscounts')}
            />
          </FigureGrid>
          <SectionHeading icon="document-text-outline" title={t('plans.detail.terms')} />
          <TermsCard plan={plan} />
          <SectionHeading
            icon="trending-up-outline"
            title={t('plans.detail.prices')}
            action={
              isOwner
                ? { label: t('plans.price.title'), onPress: () => setRepricing(true) }
                : undefined
            }
          />
          <PriceHistory plan={plan} />
          {repricing ? <PriceSheet plan={plan} onClose={() => setRepricing(false)} /> : null}
        </>
      )}
    </Page>
  );
}
