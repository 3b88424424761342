import type { Institute, NewInstitute } from '@fees/core/api/institutes';
import { newId } from '@fees/core/ids';
import { PERMISSIONS } from '@fees/core/permissions';
import { findUser } from '../auth/users';
import { nextDigestAt } from '../alerts/digest';
import { insertRows } from '../db/rows';
import { toFlag, type InstituteRow } from '../db/schema';
import { idTaken, forbidden } from '../http/errors';
import { nextMidnight } from '../ledger/nightly';
import type { Services } from '../services';
import { Change } from './change';
import { Scope } from './scope';
import { checkSettings, describeInstitute } from './settings';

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
      if (earlier.ownerId !== userId) throw idTaken();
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
