import { hasAmounts, type ListedPlan } from '@fees/core/api/plans';
import { formatShortMonth, monthOf } from '@fees/core/calendar';
import { isOneTime } from '@fees/core/ledger/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { termsInWords } from '../../components/plans/planWords';
import { AppText, Badge, BlankSlate, Divider, Page, Row, RowCard } from '../../components/ui';
import { useFeePlans } from '../../hooks/useFeePlans';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useGo } from '../../navigation/useGo';

function PlanSummary({ plan }: { plan: ListedPlan }): ReactElement {
  const { t } = useTranslation();
  const [go, money, thisMonth] = [useGo(), useMoney(), monthOf(useToday())];
  const coming = plan.prices.find(({ fromMonth }) => fromMonth > thisMonth);
  const count = plan.studentCount;
  return (
    <RowCard
      title={plan.name}
      subtitle={termsInWords(plan, money)}
      icon={isOneTime(plan) ? 'layers-outline' : 'repeat-outline'}
      tone={plan.retired ? 'neutral' : isOneTime(plan) ? 'violet' : 'primary'}
      badge={plan.retired ? { label: t('plans.retired'), tone: 'neutral' } : undefined}
      onPress={() => go.to('FeePlanDetail', { planId: plan.id })}
    >
      {coming ? (
        <Row>
          <Badge
            tone="warning"
            label={t('plans.nextPrice', {
              amount: money(coming.amount),
              month: formatShortMonth(coming.fromMonth),
            })}
          />
        </Row>
      ) : null}
      <Divider />
      <Row spread wrap>
        <AppText variant="hint">
          {count ? t('plans.students', { count }) : t('plans.noStudents')}
        </AppText>
        {count ? (
          <AppText variant="strong" tone="success">
            {t(isOneTime(plan) ? 'plans.inAll' : 'plans.perMonth', { amount: money(plan.income) })}
          </AppText>
        ) : null}
      </Row>
    </RowCard>
  );
}

export function FeePlansPage(): ReactElement {
  const { t } = useTranslation();
  const [go, can, query] = [useGo(), useCan(), useFeePlans()];
  const create = can('owner') && {
    icon: 'add' as const,
    label: t('plans.create'),
    onPress: () => go.to('FeePlanForm'),
  };
  return (
    <Page
      title={t('plans.title')}
      subtitle={t('plans.subtitle')}
      actions={[create]}
      query={query}
      shape="rows"
    >
      {(plans) =>
        plans.length === 0 ? (
          <BlankSlate
            icon="pricetags-outline"
            title={t('plans.emptyTitle')}
            message={t('plans.emptyMessage')}
            action={create || undefined}
          />
        ) : (
          plans.filter(hasAmounts).map((plan) => <PlanSummary key={plan.id} plan={plan} />)
        )
      }
    </Page>
  );
}
