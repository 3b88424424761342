import type { Teammate } from '@fees/core/api/team';
import type { Permission } from '@fees/core/permissions';
import { formatPhone } from '@fees/core/phone';
import { forbidden } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';

const STATUS_ORDER = ['active', 'invited', 'revoked'];
const inWords = new Intl.ListFormat('en-IN');

export const describeAccess = (permissions: readonly Permission[]): string =>
  permissions.length > 0 ? `access to ${inWords.format(permissions)}` : 'no permissions';

const nameOf = ({ name, inviteContact }: Teammate): string => name || formatPhone(inviteContact);

/** Staff at work, then those invited, and those who were revoked. */
export async function listTeam(scope: Scope): Promise<Teammate[]> {
  const rows = await scope
    .from('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select('users.name')
    .where('role', '=', 'staff')
    .orderBy('memberships.createdAt')
    .orderBy('memberships.id')
    .execute();
  return rows
    .map((row) => ({
      ...row,
      name: row.name ?? '',
      permissions: JSON.parse(row.permissions) as Permission[],
    }))
    .sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status));
}

export async function findStaff(scope: Scope, id: string): Promise<Teammate> {
  const { role } = await scope.find('memberships', id);
  if (role === 'owner') throw forbidden("The owner's access cannot be changed.");
  return (await listTeam(scope)).find((member) => member.id === id) as Teammate;
}

export async function setPermissions(
  change: Change,
  id: string,
  permissions: Permission[],
): Promise<Teammate> {
  const member = await findStaff(change, id);
  await change
    .update('memberships')
    .set({ permissions: JSON.stringify(permissions) })
    .where('id', '=', id)
    .execute();
  change.log({
    action: 'team.updated',
    detail: `${nameOf(member)} now has ${describeAccess(permissions)}.`,
    need: 'owner',
  });
  return { ...member, permissions };
}

export async function revoke(change: Change, id: string): Promise<void> {
  const member = await findStaff(change, id);
  if (member.status === 'revoked') return;
  const isInvite = member.status === 'invited';
  if (isInvite) await change.delete('memberships').where('id', '=', id).execute();
  else await change.update('memberships').set({ status: 'revoked' }).where('id', '=', id).execute();
  change.log({
    action: 'team.revoked',
    detail: `${isInvite ? 'Cancelled the invite to' : 'Revoked the access of'} ${nameOf(member)}.`,
    need: 'owner',
  });
}
