import type { Me } from '@fees/core/api/auth';
import type { Permission } from '@fees/core/permissions';
import type { Db } from '../db/schema';
import { findUser } from './users';

export async function describeUser(db: Db, userId: string): Promise<Me> {
  const { passwordHash, ...user } = await findUser(db, userId);
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('institutes', 'institutes.id', 'memberships.instituteId')
    .selectAll('memberships')
    .select(['institutes.name', 'institutes.currency', 'institutes.timeZone'])
    .where((eb) =>
      eb.or([
        eb.and({ userId, status: 'active' }),
        eb('status', '=', 'invited').and('inviteContact', 'in', [
          user.phone ?? '',
          user.email ?? '',
        ]),
      ]),
    )
    .orderBy('memberships.id')
    .execute();
  const places = rows.map((row) => ({
    ...row,
    permissions: JSON.parse(row.permissions) as Permission[],
  }));
  return {
    user: { ...user, hasPassword: passwordHash !== null },
    memberships: places
      .filter(({ status }) => status === 'active')
      .map((row) => ({ ...row, institute: { ...row, id: row.instituteId } })),
    invites: places
      .filter(({ status }) => status === 'invited')
      .map((row) => ({ ...row, instituteName: row.name, needsCode: row.inviteCodeHash !== null })),
  };
}
