import type { Institute } from '@fees/core/api/institutes';
import { PLAN_TIERS, STUDENT_LIMITS, tierHolds, type PlanTier } from '@fees/core/tiers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingsChange } from '../../hooks/useSettings';
import { useGo } from '../../navigation/useGo';
import {
  AppText,
  Button,
  Card,
  Column,
  confirm,
  IconTile,
  Notice,
  OptionSheet,
  ProgressBar,
  Row,
  showFailure,
} from '../ui';

export function PlanUsage({ institute }: { institute: Institute }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const save = useSettingsChange();
  const [choosing, setChoosing] = useState(false);
  const { planTier, studentLimit: limit, activeStudents: count, canChooseTier } = institute;
  const isFull = limit !== null && count >= limit;
  const nameOf = (tier: PlanTier): string => t(`account.settings.tiers.${tier}`);

  function describe(tier: PlanTier): string {
    const most = STUDENT_LIMITS[tier];
    return most === null
      ? t('account.settings.unlimited')
      : t('account.settings.upTo', { limit: most });
  }

  async function choose(tier: PlanTier): Promise<void> {
    const agreed =
      tierHolds(tier, count) ||
      (await confirm({
        title: t('account.settings.lowerQuestion', { tier: nameOf(tier) }),
        message: t('account.settings.lowerMessage', { count, allowance: describe(tier) }),
        confirmLabel: t('account.settings.changePlan'),
      }));
    if (agreed) await save({ planTier: tier });
  }

  return (
    <Card>
      <Row>
        <IconTile icon="ribbon-outline" tone="violet" size={44} />
        <Column gap={2} grow>
          <AppText variant="heading">
            {t('account.settings.tierName', { tier: nameOf(planTier) })}
          </AppText>
          <AppText variant="hint">
            {limit === null
              ? t('account.settings.usageUnlimited', { count })
              : t('account.settings.usage', { count, limit })}
          </AppText>
        </Column>
      </Row>
      {limit === null ? null : (
        <ProgressBar
          value={count / limit}
          label={t('account.settings.planTitle')}
          tone={isFull ? 'warning' : 'primary'}
        />
      )}
      {isFull ? <Notice tone="warning" message={t('account.settings.full')} /> : null}
      <Button
        variant="soft"
        label={t(canChooseTier ? 'account.settings.changePlan' : 'account.settings.askOperator')}
        onPress={() => (canChooseTier ? setChoosing(true) : go.to('Help'))}
      />
      <OptionSheet
        visible={choosing}
        title={t('account.settings.plan')}
        options={PLAN_TIERS.map((tier) => ({
          value: tier,
          label: nameOf(tier),
          hint: describe(tier),
        }))}
        selected={[planTier]}
        onPick={(tier) => tier !== planTier && void choose(tier).catch(showFailure)}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}
