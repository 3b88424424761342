import { CHANNELS } from '@fees/core/api/institutes';
import type { ReminderSettings, TestResult, TestSend, WordingEdit } from '@fees/core/api/reminders';
import { newId } from '@fees/core/ids';
import { DEFAULT_WORDING, WORDING_KEYS, sampleVariables } from '@fees/core/reminders/wording';
import { mobileNumber } from '../auth/codes';
import { spend } from '../auth/throttle';
import { Refusal } from '../http/errors';
import { changeInstitute, type Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { updateInstitute } from '../institutes/update';
import { IS_OPEN } from '../ledger/queries';
import { isAutomatic, loadWordings, render } from './audience';
import { hasStatus } from './queries';

export async function describeSettings(scope: Scope): Promise<ReminderSettings> {
  const wordings = await loadWordings(scope);
  const automatic = CHANNELS.filter((channel) => isAutomatic(scope, channel));
  return {
    paused: scope.institute.remindersPausedAt !== null,
    wordings: WORDING_KEYS.map((key) => {
      const registered = automatic.flatMap((channel) => {
        const template = scope.services.gateway.registeredTemplate(channel, key);
        return template ? [[channel, template.wording] as const] : [];
      });
      return {
        key,
        wording: wordings[key],
        isDefault: wordings[key] === DEFAULT_WORDING[key],
        registered: Object.fromEntries(registered),
      };
    }),
  };
}

export async function saveWording(
  change: Change,
  { key, wording }: WordingEdit,
): Promise<ReminderSettings> {
  await change.delete('wordings').where('key', '=', key).execute();
  if (wording !== null)
    await change.db
      .insertInto('wordings')
      .values({ instituteId: change.institute.id, key, wording })
      .execute();
  const detail =
    wording === null
      ? 'Went back to a default reminder wording.'
      : `Changed a reminder's wording to: ${wording}`;
  change.log({ action: 'wording.updated', detail, need: 'owner' });
  return describeSettings(change);
}

/** Lets the sender look again at what it put off. It still keeps to the hours and to promises. */
async function wakeHeldReminders(change: Change): Promise<void> {
  const { db, now } = change;
  // Found through the open dues, since the institute's own index holds every reminder it ever had.
  await db
    .updateTable('reminders')
    .set({ sendAt: now })
    .where('dueId', 'in', change.from('dues').select('id').where(IS_OPEN))
    .where(hasStatus('queued'))
    .where('scheduledFor', '<=', now)
    .execute();
}

export async function setPaused(change: Change, paused: boolean): Promise<ReminderSettings> {
  const { institute } = change;
  if (paused !== (institute.remindersPausedAt !== null)) {
    await updateInstitute(change, { remindersPausedAt: paused ? change.now : null });
    if (!paused) await wakeHeldReminders(change);
    change.log({
      action: 'reminders.updated',
      detail: paused ? 'Paused all reminders.' : 'Turned reminders back on.',
      need: 'owner',
    });
  }
  return describeSettings(change);
}

export async function releaseHeld(change: Change): Promise<{ count: number }> {
  const { numUpdatedRows } = await change
    .update('students')
    .set({ remindersHeld: 0 })
    .where('remindersHeld', '=', 1)
    .executeTakeFirst();
  const count = Number(numUpdatedRows);
  if (count > 0) {
    await wakeHeldReminders(change);
    change.log({
      action: 'reminders.released',
      detail: `Released the reminders of imported students (${count}).`,
      need: 'owner',
    });
  }
  return { count };
}

export async function sendTest(
  scope: Scope,
  { key, wording, channel, phone }: TestSend,
): Promise<TestResult> {
  const { services, institute, today } = scope;
  const user = await scope.db
    .selectFrom('users')
    .select('phone')
    .where('id', '=', scope.userId)
    .executeTakeFirstOrThrow();
  const toPhone = user.phone ?? mobileNumber(phone ?? '');
  const sample = sampleVariables(key, { today, channel, institute });
  const { body, ...details } = render(
    scope,
    channel,
    key,
    wording ?? (await loadWordings(scope))[key],
    sample,
  );
  if (!isAutomatic(scope, channel)) return { sent: false, toPhone, body };

  await spend(services, [{ key: `test texts of ${institute.id}`, most: 20, minutes: 24 * 60 }]);
  const result = await services.gateway.send(channel, toPhone, body, {
    ...details,
    messageId: newId(),
  });
  if ('error' in result)
    throw new Refusal(409, 'gateway_refused', `The test was not sent. ${result.error}`);
  await changeInstitute(services, institute.id, scope.actor, async (change) =>
    change.log({ action: 'reminder.tested', detail: 'Sent a test reminder.', need: 'owner' }),
  );
  return { sent: true, toPhone, body };
}
