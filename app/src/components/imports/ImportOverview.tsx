import { isBlocked } from '@fees/core/api/imports';
import { formatMonth } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { AppText, Card, Column, FigureCard, FigureGrid, KeyValue, SectionHeading } from '../ui';
import { BillingChoices, type ChoiceProps } from './BillingChoices';
import { ImportRows } from './ImportRows';

const NAMES_SHOWN = 12;

function NameList({ title, names }: { title: string; names: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  const shown = names.slice(0, NAMES_SHOWN).join(' · ');
  const count = names.length - NAMES_SHOWN;
  return (
    <Column gap={2}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="hint">
        {count > 0 ? t('imports.andMore', { names: shown, count }) : shown}
      </AppText>
    </Column>
  );
}

export function ImportOverview(props: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { summary, billFrom, newBatches, newPlans, rows, columns } = props.preview;
  const { students, skipped, feesRaised, openingBalances } = summary;
  const unread = columns.filter(({ field, example }) => !field && example);
  const warned = rows.filter((row) => row.problems.length > 0 && !isBlocked(row));
  return (
    <>
      <FigureGrid>
        <FigureCard
          quiet
          icon="people-outline"
          label={t('imports.students')}
          value={String(students)}
          hint={skipped > 0 ? t('imports.skipped', { count: skipped }) : undefined}
        />
        <FigureCard
          quiet
          icon="wallet-outline"
          tone="violet"
          label={t('imports.total')}
          value={money(feesRaised + openingBalances)}
        />
      </FigureGrid>
      <Card>
        <KeyValue
          label={t('imports.feesRaised', { month: formatMonth(billFrom) })}
          hint={t('imports.feesLater')}
          value={money(feesRaised)}
        />
        {openingBalances > 0 ? (
          <KeyValue
            label={t('imports.openingBalances')}
            hint={t('imports.balanceHint')}
            value={money(openingBalances)}
          />
        ) : null}
        <NameList title={t('imports.newBatches')} names={newBatches} />
        <NameList
          title={t('imports.newPlans')}
          names={newPlans.map(({ name, amount }) => `${name} (${money(amount)})`)}
        />
        <NameList
          title={t('imports.unreadColumns')}
          names={unread.map(({ heading, example }) => heading || example)}
        />
      </Card>
      <BillingChoices {...props} />
      {warned.length > 0 ? (
        <>
          <SectionHeading icon="warning-outline" tone="warning" title={t('imports.toCheck')} />
          <ImportRows rows={warned} />
        </>
      ) : null}
    </>
  );
}
