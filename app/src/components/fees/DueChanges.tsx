import type { Concession, DueStory } from '@fees/core/api/dues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useChargeRemoval, useDueStep } from '../../hooks/useStudentFees';
import { useGo } from '../../navigation/useGo';
import { confirm, SettingsGroup, SettingsRow, showToast } from '../ui';
import { LowerDueSheet } from './LowerDueSheet';

/** The owner's changes to one due. Each asks first. */
export function DueChanges({ due }: { due: DueStory }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const step = useDueStep(due.id);
  const removal = useChargeRemoval(due.id);
  const [lowering, setLowering] = useState(false);
  const isWaived = due.waivedOn !== null;
  const given = {
    waiver: due.waivedOn,
    lateFeeWaiver: due.lateFeeWaivedOn,
    lowering: due.loweredReason,
  };
  const undoable = (Object.keys(given) as Concession[]).filter((what) => given[what] !== null);

  async function waive(lateFeeOnly: boolean): Promise<void> {
    const agreed = await confirm({
      title: t('fees.due.waiveAsk', {
        amount: money(lateFeeOnly ? due.lateFeeApplied : due.unsettled),
      }),
      message: lateFeeOnly
        ? t('fees.due.waiveLateFeeMessage')
        : t('fees.due.waiveMessage', { name: due.studentName }),
      confirmLabel: t('fees.due.waiveConfirm'),
    });
    if (!agreed) return;
    await step.mutateAsync({ step: 'waive', body: { lateFeeOnly } });
    showToast(t('common.saved'));
  }

  async function undo(what: Concession): Promise<void> {
    const agreed = await confirm({
      title: t('fees.due.undoAsk', { action: t(`fees.due.undo.${what}`) }),
      message: t('fees.due.undoMessage'),
      confirmLabel: t('fees.due.undoConfirm'),
    });
    if (!agreed) return;
    await step.mutateAsync({ step: 'undo', body: { what } });
    showToast(t('common.saved'));
  }

  async function remove(wholeBatch: boolean): Promise<void> {
    const agreed = await confirm({
      title: t('fees.charge.removeAsk', { label: due.periodLabel }),
      message: t('fees.charge.removeMessage'),
      confirmLabel: t(wholeBatch ? 'fees.charge.removeAll' : 'fees.charge.remove'),
      danger: true,
    });
    if (!agreed) return;
    await removal.mutateAsync({ wholeBatch });
    showToast(t('fees.charge.removed'));
    go.back();
  }

  const rows = [
    !isWaived && due.amount > 0 && (
      <SettingsRow
        key="lower"
        icon="trending-down-outline"
        title={t('fees.due.lower')}
        hint={t('fees.due.lowerHint')}
        onPress={() => setLowering(true)}
      />
    ),
    !isWaived && due.lateFeeApplied > 0 && (
      <SettingsRow
        key="lateFee"
        icon="timer-outline"
        tone="warning"
        title={t('fees.due.waiveLateFee')}
        onPress={() => waive(true)}
      />
    ),
    due.unsettled > 0 && (
      <SettingsRow
        key="waive"
        icon="heart-outline"
        tone="pink"
        title={t('fees.due.waive')}
        onPress={() => waive(false)}
      />
    ),
    ...undoable.map((what) => (
      <SettingsRow
        key={what}
        icon="arrow-undo-outline"
        tone="info"
        title={t(`fees.due.undo.${what}`)}
        onPress={() => undo(what)}
      />
    )),
    due.kind !== 'fee' && (
      <SettingsRow
        key="remove"
        icon="trash-outline"
        tone="danger"
        title={t('fees.charge.remove')}
        hint={t('fees.charge.removeHint')}
        onPress={() => remove(false)}
      />
    ),
    due.ofBatchCharge && (
      <SettingsRow
        key="removeAll"
        icon="people-outline"
        tone="danger"
        title={t('fees.charge.removeAll')}
        onPress={() => remove(true)}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      {rows.length > 0 ? <SettingsGroup title={t('fees.due.change')}>{rows}</SettingsGroup> : null}
      {lowering ? <LowerDueSheet due={due} onClose={() => setLowering(false)} /> : null}
    </>
  );
}
