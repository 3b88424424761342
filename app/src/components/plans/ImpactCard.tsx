import type { PlanImpact } from '@fees/core/api/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import type { Tone } from '../../theme';
import { AppText, Card, KeyValue, Notice, QueryView } from '../ui';
import type { QueryState } from '../ui/QueryView';

const REMARKS = [
  ['alongside', 'warning'],
  ['discountsDropped', 'warning'],
  ['startLater', 'info'],
  ['discountsKept', 'info'],
  ['skipped', 'info'],
] as const satisfies [keyof PlanImpact, Tone][];

function ImpactLines({ impact }: { impact: PlanImpact }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { students, dues, difference, nextBefore, nextAfter } = impact;
  return (
    <>
      {students === 0 ? (
        <AppText tone="muted">{t('plans.impact.nobody')}</AppText>
      ) : (
        <>
          <KeyValue label={t('plans.impact.students')} value={String(students)} />
          <KeyValue label={t('plans.impact.dues')} value={String(dues)} />
          {dues > 0 ? (
            <KeyValue
              label={t('plans.impact.difference')}
              value={`${difference > 0 ? '+' : ''}${money(difference)}`}
            />
          ) : null}
          <KeyValue
            strong
            label={t('plans.impact.next')}
            hint={
              nextBefore > 0 ? t('plans.impact.nextHint', { amount: money(nextBefore) }) : undefined
            }
            value={money(nextAfter)}
          />
        </>
      )}
      {REMARKS.filter(([name]) => impact[name] > 0).map(([name, tone]) => (
        <Notice
          key={name}
          tone={tone}
          message={t(`plans.impact.${name}`, { count: impact[name] })}
        />
      ))}
    </>
  );
}

export function ImpactCard({ query }: { query: QueryState<PlanImpact> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('plans.impact.title')}
      </AppText>
      <QueryView query={query} shape="card">
        {(impact) => <ImpactLines impact={impact} />}
      </QueryView>
    </Card>
  );
}
