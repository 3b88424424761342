import type { PasswordChange } from '@fees/core/api/account';
import type { Caller } from '../auth/admit';
import { closeSessionsOf } from '../auth/sessions';
import { giveBack, spend } from '../auth/throttle';
import { displayName, findUser, hashPassword, isPassword } from '../auth/users';
import type { UserRow } from '../db/schema';
import { Refusal, conflict, invalid } from '../http/errors';
import { changeInstitute } from '../institutes/change';
import type { Services } from '../services';

async function checkPassword(services: Services, user: UserRow, typed = ''): Promise<void> {
  if (typed === '') throw invalid('currentPassword', 'Enter your current password.');
  const limits = [{ key: `password changes by ${user.id}`, most: 10, minutes: 15 }];
  await spend(services, limits);
  if (!(await isPassword(user.passwordHash, typed))) {
    throw invalid('currentPassword', 'That is not your current password.');
  }
  await giveBack(services, limits);
}

async function freeEmail({ db }: Services, email: string | undefined): Promise<string> {
  if (!email) throw invalid('email', 'Enter the email address that you will sign in with.');
  if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
    const message = 'This email belongs to another account.';
    throw new Refusal(409, 'email_taken', message, { email: message });
  }
  return email;
}

/** Signs every other device out, since a password is often changed to be rid of someone. */
export async function setPassword(caller: Caller, input: PasswordChange): Promise<void> {
  const { services, userId, tokenHash } = caller;
  const user = await findUser(services.db, userId);
  if (user.passwordHash !== null) await checkPassword(services, user, input.currentPassword);
  const email = user.email ?? (await freeEmail(services, input.email));
  const passwordHash = await hashPassword(input.password);
  await services.db.transaction().execute(async (db) => {
    await db.updateTable('users').set({ email, passwordHash }).where('id', '=', userId).execute();
    await closeSessionsOf(db, userId, tokenHash);
  });
}

/** What they recorded belongs to the institute, and stays. */
export async function deleteAccount({ services, userId }: Caller): Promise<void> {
  const { db } = services;
  const places = await db
    .selectFrom('memberships')
    .select(['instituteId', 'role'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();
  if (places.some(({ role }) => role === 'owner')) {
    const message = 'You own an institute. Delete it first, with Delete my data in Settings.';
    throw conflict('owns_institute', message);
  }
  const detail = `${displayName(await findUser(db, userId))} deleted their account and left the team.`;
  for (const { instituteId } of places) {
    await changeInstitute(services, instituteId, null, async (change) => {
      await change.delete('memberships').where('userId', '=', userId).execute();
      change.log({ action: 'team.left', detail, need: 'owner' }, userId);
    });
  }
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
