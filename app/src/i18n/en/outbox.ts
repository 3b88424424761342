export const outbox = {
  title: 'Not synced yet',
  explanation:
    'These are saved on this device. What is waiting goes by itself once the server can be reached.',
  emptyTitle: 'Everything is synced',
  emptyMessage: 'Payments and attendance that you save offline wait here for a connection.',
  waiting: 'Waiting to sync',
  refused: 'Not accepted',
  waitingCount_one: '1 change waiting to sync',
  waitingCount_other: '{{count}} changes waiting to sync',
  refusedCount_one: '1 change not accepted',
  refusedCount_other: '{{count}} changes not accepted',
  notCounted: 'Saved on this device, and not in the totals yet.',
  review: 'Review',
  savedHere: 'Saved on this device. Waiting to sync.',
  synced_one: '1 change synced',
  synced_other: '{{count}} changes synced',
  stillHere: 'It could not be synced. It is still saved on this device.',
  noPermission: 'You no longer have permission for this. Tell the owner about it.',
  storageFull: 'This device could not store the change. Free some space and save again.',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardWaiting:
    '“{{title}}” will not be sent. If an earlier try did reach the server, that record stays.',
  discardRefused: '“{{title}}” was never recorded, and will be removed from this device.',
  signOut: {
    title_one: '1 change has not synced',
    title_other: '{{count}} changes have not synced',
    message:
      'What has not synced stays on this device, and is sent only when you sign in here again. Until then nobody else can see it, and a payer who has paid may still be reminded.',
    confirm: 'Sign out anyway',
    stay: 'Stay signed in',
  },
} as const;
