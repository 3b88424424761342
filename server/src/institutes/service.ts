import type { Institute, InstituteEdit, NewInstitute } from '@fees/core/api/institutes';
import { formatHour } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { PERMISSIONS } from '@fees/core/permissions';
import { STUDENT_LIMITS } from '@fees/core/tiers';
import { isTimeZone } from '@fees/core/zone';
import { findUser } from '../auth/users';
import { nextDigestAt } from '../alerts/digest';
import { insertRows } from '../db/rows';
import { toFlag, type InstituteRow } from '../db/schema';
import { conflict, forbidden, invalid } from '../http/errors';
import { IS_OPEN } from '../ledger/queries';
import { replanReminders } from '../ledger/reminders';
import { nextMidnight } from '../ledger/nightly';
import type { Services } from '../services';
import { countActiveStudents } from '../students/limit';
import { Change } from './change';
import { deletionTime } from './deletion';
import { Scope } from './scope';

export async function describeInstitute(scope: Scope): Promise<Institute> {
  const requestedAt = scope.institute.deletionRequestedAt;
  return {
    ...scope.institute,
    deletion: requestedAt === null ? null : { requestedAt, deletesAt: deletionTime(requestedAt) },
    studentLimit: STUDENT_LIMITS[scope.institute.planTier],
    activeStudents: await countActiveStudents(scope),
    canChooseTier: scope.services.config.OWNERS_CHOOSE_TIER,
  };
}

function checkSettings(
  { config }: Services,
  settings: InstituteEdit,
  tier: InstituteRow['planTier'],
): void {
  if (settings.timeZone !== undefined && !isTimeZone(settings.timeZone)) {
    throw invalid('timeZone', 'This time zone is not known. Choose one such as Asia/Kolkata.');
  }
  if (!config.OWNERS_CHOOSE_TIER && (settings.planTier ?? tier) !== tier) {
    throw forbidden('On this server the operator sets the plan. Ask through Help & feedback.');
  }
}

export function createInstitute(
  services: Services,
  userId: string,
  input: NewInstitute,
): Promise<Institute> {
  checkSettings(services, input, 'free');
  return services.db.transaction().execute(async (db) => {
    const now = services.clock.now();
    const actor = { userId, role: 'owner', permissions: PERMISSIONS } as const;
    const other = await db.selectFrom('institutes').select('id').limit(1).executeTakeFirst();
    const owned = await db
      .selectFrom('institutes')
      .select('id')
      .where('ownerId', '=', userId)
      .execute();
    const row: InstituteRow = {
      id: input.id ?? newId(),
      name: input.name,
      currency: input.currency ?? 'INR',
      timeZone: input.timeZone,
      senderName: input.senderName,
      upiId: input.upiId ?? '',
      reminderChannel: input.reminderChannel ?? 'whatsapp',
      reminderHour: input.reminderHour ?? 9,
      remindersPausedAt: null,
      deletionRequestedAt: null,
      // The gateway costs the operator money, and the first institute is the operator's own.
      gatewayApproved: toFlag(services.demo || !other),
      planTier: input.planTier ?? 'free',
      ownerId: userId,
      receiptSeries: '',
      lastReceipt: 0,
      pastStamp: newId(),
      nextNightAt: nextMidnight(now, input.timeZone),
      nextDigestAt: nextDigestAt(now, {
        reminderHour: input.reminderHour ?? 9,
        timeZone: input.timeZone,
      }),
      textsCount: 0,
      textsOn: null,
      createdAt: now,
    };
    if (!services.config.SIGN_UP_OPEN && other && owned.length === 0) {
      throw forbidden('New institutes cannot be created on this server.');
    }
    const added = await db
      .insertInto('institutes')
      .values(row)
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) {
      const earlier = await db
        .selectFrom('institutes')
        .selectAll()
        .where('id', '=', row.id)
        .executeTakeFirstOrThrow();
      if (earlier.ownerId !== userId) throw conflict('id_taken', 'This id is already in use.');
      return describeInstitute(new Scope(services, db, earlier, actor));
    }
    const user = await findUser(db, userId);
    await insertRows(db, 'memberships', [
      {
        id: newId(),
        instituteId: row.id,
        userId,
        inviteContact: user.phone ?? user.email ?? '',
        inviteCodeHash: null,
        role: 'owner',
        permissions: JSON.stringify(PERMISSIONS),
        status: 'active',
        createdAt: now,
      },
    ]);
    const change = new Change(services, db, row, actor);
    change.log({ action: 'institute.created', detail: `Created ${row.name}.`, need: 'owner' });
    await insertRows(db, 'activity', change.entries);
    return describeInstitute(change);
  });
}

const SETTING_NAMES: Record<keyof InstituteEdit, string> = {
  name: 'name',
  currency: 'currency',
  senderName: 'sender name',
  timeZone: 'time zone',
  reminderHour: 'reminder send time',
  reminderChannel: 'reminder channel',
  planTier: 'plan',
  upiId: 'UPI id',
};

function settingInWords(institute: InstituteRow, key: keyof InstituteEdit): string {
  if (key === 'reminderHour') return formatHour(institute.reminderHour);
  if (key === 'reminderChannel') return institute.reminderChannel === 'sms' ? 'SMS' : 'WhatsApp';
  return institute[key] || 'none';
}

export async function editInstitute(change: Change, edit: InstituteEdit): Promise<Institute> {
  const { institute } = change;
  checkSettings(change.services, edit, institute.planTier);
  const changed = (Object.keys(edit) as (keyof InstituteEdit)[]).filter(
    (key) => edit[key] !== institute[key],
  );
  if (changed.length === 0) return describeInstitute(change);
  if (changed.includes('currency')) {
    const due = await change.from('dues').select('id').limit(1).executeTakeFirst();
    const payment = await change.from('payments').select('id').limit(1).executeTakeFirst();
    if (due ?? payment)
      throw conflict(
        'currency_locked',
        'The currency cannot change once there are dues or payments.',
      );
  }
  // In a new zone the day may have turned already, so its night is run at once.
  const update = changed.includes('timeZone') ? { ...edit, nextNightAt: change.now } : edit;
  await change.db.updateTable('institutes').set(update).where('id', '=', institute.id).execute();
  Object.assign(institute, update);
  const parts = changed.map(
    (key) => `the ${SETTING_NAMES[key]} to ${settingInWords(institute, key)}`,
  );
  change.log({
    action: 'institute.updated',
    detail: `Changed ${parts.join(', ')}.`,
    need: 'owner',
  });
  if (changed.includes('timeZone') || changed.includes('reminderHour')) {
    const owing = await change.from('dues').select('studentId').distinct().where(IS_OPEN).execute();
    await replanReminders(
      change,
      owing.map(({ studentId }) => studentId),
    );
  }
  return describeInstitute(change);
}
