import { DAY_MS, MINUTE_MS, addMs } from '@fees/core/calendar';
import { alertOfFailures } from '../alerts/failures';
import { rowsWith, saveRows, updateRows } from '../db/rows';
import type { EarlyReportRow, ReminderRow, TextRow } from '../db/schema';
import type { SendResult } from '../gateways/gateway';
import { changeInstitute, type Change } from '../institutes/change';
import type { Services } from '../services';

const RETRY_AFTER_MINUTES = [1, 5, 30];

type Outcome = Pick<TextRow, 'status' | 'error'> & { mayRetry?: boolean };

/** A delivery is final, and the gateway's first answer counts only if no report overtook it. */
function movesOn(from: TextRow['status'], to: TextRow['status'], isReport: boolean): boolean {
  if (!isReport) return from === 'sending';
  return to === 'delivered' ? from !== 'delivered' : from === 'sending' || from === 'sent';
}

async function settleText(
  change: Change,
  text: TextRow,
  { status, error, mayRetry }: Outcome,
): Promise<boolean> {
  const { db } = change;
  await updateRows(db, 'texts', [text.id], { status, error });
  // A refusal that is reported before the gateway has answered is retried like any other.
  const isRefusal = mayRetry ?? (status === 'failed' && text.status === 'sending');
  const before = await rowsWith(db, 'reminders', 'textId', [text.id]);
  const after = before.map((row): ReminderRow => {
    const wait = isRefusal ? RETRY_AFTER_MINUTES[row.attempts - 1] : undefined;
    if (wait === undefined) return { ...row, status, reason: null };
    return { ...row, status: 'queued', sendAt: addMs(change.now, wait * MINUTE_MS) };
  });
  await saveRows(db, 'reminders', before, after);
  return after.some((row) => row.status === 'failed');
}

type TextKey = Pick<TextRow, 'id' | 'instituteId'>;

async function moveText(
  services: Services,
  key: TextKey,
  outcome: Outcome,
  isReport: boolean,
  providerId?: string,
): Promise<void> {
  const failedFor = await changeInstitute(services, key.instituteId, null, async (change) => {
    const text = await change.find('texts', key.id);
    if (providerId) await updateRows(change.db, 'texts', [text.id], { providerId });
    const hasFailed =
      movesOn(text.status, outcome.status, isReport) && (await settleText(change, text, outcome));
    return hasFailed ? change.institute : null;
  });
  if (failedFor) await alertOfFailures(services, failedFor);
}

/** Takes in the gateway's answer. An unknown outcome is never retried, so nothing goes twice. */
export async function recordResult(
  services: Services,
  key: TextKey,
  result: SendResult,
): Promise<void> {
  if ('error' in result) {
    await moveText(
      services,
      key,
      { status: 'failed', error: result.error, mayRetry: !result.outcomeUnknown },
      false,
    );
    return;
  }
  const { providerId } = result;
  await moveText(services, key, { status: 'sent', error: null }, false, providerId);
  const early = await rowsWith(services.db, 'earlyReports', 'providerId', [providerId]);
  for (const { outcome, error } of early)
    await recordDelivery(services, { providerId }, outcome, error ?? undefined);
}

/** Takes in a delivery report. Reports may come in any order, twice, or before the answer. */
export async function recordDelivery(
  services: Services,
  { messageId, providerId = '' }: { messageId?: string; providerId?: string },
  outcome: EarlyReportRow['outcome'],
  error = 'The network could not deliver it.',
): Promise<void> {
  const { db, clock } = services;
  const report = { outcome, error: outcome === 'failed' ? error : null };
  if (!messageId) {
    // Kept before looking, so that an answer arriving between the two still finds it.
    await db.deleteFrom('earlyReports').where('at', '<', addMs(clock.now(), -DAY_MS)).execute();
    await db
      .insertInto('earlyReports')
      .values({ providerId, ...report, at: clock.now() })
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  const text = await db
    .selectFrom('texts')
    .select(['id', 'instituteId'])
    .where((eb) => (messageId ? eb('id', '=', messageId) : eb('providerId', '=', providerId)))
    .orderBy('at', 'desc')
    .executeTakeFirst();
  if (!text) return;
  await moveText(services, text, { status: outcome, error: report.error }, true);
  if (!messageId)
    await db
      .deleteFrom('earlyReports')
      .where('providerId', '=', providerId)
      .where('outcome', '=', outcome)
      .execute();
}
