import type { Dashboard } from '@fees/core/api/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/useGo';
import { Button, RowCard, SectionHeading } from '../ui';

const STEPS = [
  { name: 'batch', doneWhen: 'hasBatch', icon: 'albums-outline', screen: 'BatchForm' },
  { name: 'plan', doneWhen: 'hasPlan', icon: 'pricetags-outline', screen: 'FeePlanForm' },
  { name: 'student', doneWhen: 'hasStudent', icon: 'person-add-outline', screen: 'StudentForm' },
] as const;

export function FirstSteps({ setup }: Pick<Dashboard, 'setup'>): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <>
      <SectionHeading title={t('dashboard.setup.title')} icon="flag-outline" />
      {STEPS.map(({ name, doneWhen, icon, screen }) =>
        setup[doneWhen] ? (
          <RowCard
            key={name}
            title={t(`dashboard.setup.${name}Done`)}
            icon="checkmark"
            tone="success"
          />
        ) : (
          <RowCard
            key={name}
            title={t(`dashboard.setup.${name}`)}
            subtitle={t(`dashboard.setup.${name}Hint`)}
            icon={icon}
            onPress={() => go.to(screen)}
          />
        ),
      )}
      <Button
        variant="text"
        label={t('dashboard.setup.import')}
        onPress={() => go.to('StudentImport')}
      />
    </>
  );
}
