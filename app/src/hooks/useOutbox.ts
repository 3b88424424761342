import { allows } from '@fees/core/permissions';
import { use, useMemo } from 'react';
import { confirm } from '../components/ui/overlayState';
import { i18n } from '../i18n';
import { type OutboxEntry, type OutboxRequest } from '../redux/outbox';
import { store, useClientState } from '../redux/store';
import { submitEntry, type Delivery } from '../services/outbox';
import { serverClock } from '../services/serverClock';
import { signOut } from '../services/session';
import { MeContext, useMe } from './useMe';
import { useMembership } from './useMembership';

export { discardEntry, resendEntry } from '../services/outbox';

/** Saves a change that must also work offline. It throws what the server refuses at once. */
export function useOutboxSend(): <Answer>(request: OutboxRequest) => Promise<Delivery<Answer>> {
  const userId = useMe().user.id;
  const { instituteId } = useMembership();
  return (request) =>
    submitEntry({
      ...request,
      userId,
      instituteId,
      queuedAt: serverClock.now(),
      refusal: null,
      holdUp: null,
    });
}

/** All that this account has not synced, in any of its institutes, oldest first. */
export function useOutbox(): OutboxEntry[] {
  const userId = use(MeContext)?.user.id;
  const entries = useClientState((state) => state.outbox);
  return useMemo(() => entries.filter((entry) => entry.userId === userId), [entries, userId]);
}

/** The open institute's entries of one kind, refused ones too, if this member may still see them. */
export function useOutboxEntries<Body>(kind: OutboxRequest['kind']): OutboxEntry<Body>[] {
  const membership = useMembership();
  const entries = useOutbox();
  return useMemo(
    () =>
      entries.filter(
        (entry) =>
          entry.kind === kind &&
          entry.instituteId === membership.instituteId &&
          allows(membership, entry.need),
      ) as OutboxEntry<Body>[],
    [entries, kind, membership],
  );
}

/** For every Sign out button: it asks first if something has not synced. */
export async function signOutWithWarning(): Promise<void> {
  const count = store.getState().outbox.length;
  const agreed =
    count === 0 ||
    (await confirm({
      title: i18n.t('outbox.signOut.title', { count }),
      message: i18n.t('outbox.signOut.message'),
      confirmLabel: i18n.t('outbox.signOut.confirm'),
      cancelLabel: i18n.t('outbox.signOut.stay'),
      danger: true,
    }));
  if (agreed) await signOut();
}
