import { formatMoney } from '@fees/core/money';
import { allows } from '@fees/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { discardEntry, resendEntry } from '../../hooks/useOutbox';
import type { OutboxEntry } from '../../redux/outbox';
import { Badge, Button, confirm, Notice, Row, RowCard, showToast, type IconName } from '../ui';

const KIND_ICONS: Record<OutboxEntry['kind'], IconName> = {
  payment: 'cash-outline',
  correction: 'create-outline',
  attendance: 'checkmark-done-outline',
};

/** One change that has not reached the server, and why. */
export function OutboxCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const { title, detail, amount, refusal, holdUp } = entry;
  const place = useMe().memberships.find(
    (each) =>
      each.instituteId === entry.instituteId &&
      each.status === 'active' &&
      allows(each, entry.need),
  );
  const tone = refusal === null ? 'warning' : 'danger';
  // The server's reason can quote an amount too.
  const reason = place ? (refusal ?? holdUp) : t('outbox.noPermission');

  async function resend(): Promise<void> {
    const { synced } = await resendEntry(entry);
    if (synced) showToast(t('outbox.synced', { count: 1 }));
    else showToast(t('outbox.stillHere'), 'info');
  }

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('outbox.discardTitle'),
      message: t(refusal === null ? 'outbox.discardWaiting' : 'outbox.discardRefused', { title }),
      confirmLabel: t('outbox.discard'),
      danger: true,
    });
    if (agreed) await discardEntry(entry);
  }

  return (
    <RowCard
      icon={KIND_ICONS[entry.kind]}
      tone={tone}
      title={title}
      subtitle={place && detail}
      amount={place && amount ? formatMoney(amount, place.institute.currency) : undefined}
    >
      <Row>
        <Badge tone={tone} label={t(refusal === null ? 'outbox.waiting' : 'outbox.refused')} />
      </Row>
      {reason ? <Notice tone={tone} message={reason} /> : null}
      <Row equal>
        <Button small variant="soft" label={t('common.retry')} onPress={resend} />
        <Button small variant="soft" tone="danger" label={t('outbox.discard')} onPress={discard} />
      </Row>
    </RowCard>
  );
}
