import { randomInt } from 'node:crypto';
import { email } from '@fees/core/api/common';
import type { NewInvite, SentInvite } from '@fees/core/api/team';
import { newId } from '@fees/core/ids';
import { formatPhone, normalisePhone } from '@fees/core/phone';
import type { Caller } from '../auth/admit';
import { hashSecret } from '../auth/sessions';
import { spend } from '../auth/throttle';
import { displayName, findUser } from '../auth/users';
import type { MembershipRow, UserRow } from '../db/schema';
import { Refusal, conflict, invalid, notFound } from '../http/errors';
import { changeInstitute, type Change } from '../institutes/change';
import { describeAccess, findStaff } from './members';

const CODE_DIGITS = 8;

const newCode = (): string => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

function readContact(change: Change, typed: string): string {
  const contact = email.safeParse(typed).data ?? normalisePhone(typed, change.institute.currency);
  if (contact) return contact;
  throw invalid('contact', 'Enter a 10-digit mobile number, or an email like name@example.com.');
}

/** Inviting a contact again replaces their open invite, which is also how a lost code is renewed. */
export async function invite(change: Change, input: NewInvite): Promise<SentInvite> {
  const contact = readContact(change, input.contact);
  const known = await change
    .from('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'status', 'inviteContact'])
    .where((eb) => eb.or({ inviteContact: contact, phone: contact, email: contact }))
    .execute();
  if (known.some(({ status }) => status === 'active')) {
    const message = 'This person is already on your team.';
    throw new Refusal(409, 'already_member', message, { contact: message });
  }
  const earlier = known.find(({ inviteContact }) => inviteContact === contact);
  if (!earlier && (await change.repeatOf('memberships', input.id))) {
    throw conflict('id_taken', 'An invite to someone else was already saved. Check the team list.');
  }
  const code = contact.includes('@') ? newCode() : null;
  const row: MembershipRow = {
    id: earlier?.id ?? input.id ?? newId(),
    instituteId: change.institute.id,
    userId: null,
    inviteContact: contact,
    inviteCodeHash: code && hashSecret(code),
    role: 'staff',
    permissions: JSON.stringify(input.permissions),
    status: 'invited',
    createdAt: change.now,
  };
  await change.delete('memberships').where('id', '=', row.id).execute();
  await change.db.insertInto('memberships').values(row).execute();
  change.log({
    action: 'team.invited',
    detail: `Invited ${formatPhone(contact)}, with ${describeAccess(input.permissions)}.`,
    need: 'owner',
  });
  return { ...(await findStaff(change, row.id)), code };
}

/** Runs `work` under the inviting institute's lock, if the invite is open and for the caller. */
async function answerInvite(
  { services, userId }: Caller,
  id: string,
  work: (change: Change, open: MembershipRow, user: UserRow) => Promise<void>,
): Promise<void> {
  const user = await findUser(services.db, userId);
  const place = await services.db
    .selectFrom('memberships')
    .select('instituteId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!place) throw notFound('invite');
  const actor = { userId, role: 'staff', permissions: [] } as const;
  await changeInstitute(services, place.instituteId, actor, async (change) => {
    const row = await change.find('memberships', id);
    if (row.status === 'active' && row.userId === userId) return;
    const isTheirs = [user.phone, user.email].includes(row.inviteContact);
    if (row.status !== 'invited' || !isTheirs) throw notFound('invite');
    await work(change, row, user);
  });
}

export async function acceptInvite(caller: Caller, id: string, typedCode = ''): Promise<void> {
  const { services, userId } = caller;
  await spend(services, [{ key: `claims of ${id} by ${userId}`, most: 10, minutes: 60 }]);
  await answerInvite(caller, id, async (change, open, user) => {
    const code = typedCode.replace(/[\s-]/g, '');
    if (open.inviteCodeHash !== null && open.inviteCodeHash !== hashSecret(code)) {
      const problem = code ? 'That code is wrong.' : 'Enter the invite code.';
      throw invalid('code', `${problem} Ask the owner for it.`);
    }
    const theirs = change.from('memberships').select('id').where('userId', '=', userId);
    if (await theirs.where('status', '=', 'active').executeTakeFirst()) {
      throw conflict('already_member', 'You are already on this team.');
    }
    await change.delete('memberships').where('userId', '=', userId).execute();
    await change
      .update('memberships')
      .set({ userId, status: 'active', inviteCodeHash: null })
      .where('id', '=', id)
      .execute();
    const detail = `${displayName(user)} joined the team.`;
    change.log({ action: 'team.joined', detail, need: 'owner' });
  });
}

export function declineInvite(caller: Caller, id: string): Promise<void> {
  return answerInvite(caller, id, async (change, { inviteContact }) => {
    await change.delete('memberships').where('id', '=', id).execute();
    const detail = `${formatPhone(inviteContact)} declined the invite.`;
    change.log({ action: 'team.declined', detail, need: 'owner' });
  });
}
