import { hash, verify } from '@node-rs/argon2';
import { once } from 'lodash-es';
import { newId } from '@fees/core/ids';
import { formatPhone } from '@fees/core/phone';
import type { Db, UserRow } from '../db/schema';
import { Refusal, forbidden, unauthorised } from '../http/errors';
import type { Services } from '../services';
import { giveBack, spend } from './throttle';

export const hashPassword = (password: string): Promise<string> => hash(password);

// Checked when an address is unknown, so that the answer takes as long either way.
const decoyHash = once(() => hashPassword(newId()));

export const isPassword = async (passwordHash: string | null, typed: string): Promise<boolean> =>
  verify(passwordHash ?? (await decoyHash()), typed);

export const findUser = (db: Db, id: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Someone who signed in by phone may have given no name. */
export const displayName = ({
  name,
  phone,
  email,
}: Pick<UserRow, 'name' | 'phone' | 'email'>): string =>
  name || (phone ? formatPhone(phone) : (email ?? ''));

/** Closed sign-up still lets the first owner of an empty server in. */
export async function isSignUpOpen({ db, config }: Services): Promise<boolean> {
  if (config.SIGN_UP_OPEN) return true;
  return !(await db.selectFrom('institutes').select('id').limit(1).executeTakeFirst());
}

type NewUser = Pick<UserRow, 'name' | 'phone' | 'email' | 'passwordHash'>;

/** With sign-up closed, only someone whom an owner invited gets an account. */
async function addUser(services: Services, user: NewUser): Promise<string | undefined> {
  const { db, clock } = services;
  if (!(await isSignUpOpen(services))) {
    const invite = await db
      .selectFrom('memberships')
      .select('id')
      .where('inviteContact', '=', user.phone ?? user.email)
      .where('status', '=', 'invited')
      .executeTakeFirst();
    if (!invite) throw forbidden('Sign-up is closed on this server. Ask the owner for an invite.');
  }
  const added = await db
    .insertInto('users')
    .values({ ...user, id: newId(), createdAt: clock.now() })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  return added?.id;
}

/** The user with this verified phone, made on first sign-in. */
export async function userWithPhone(services: Services, phone: string): Promise<string> {
  const known = await services.db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirst();
  const userId =
    known?.id ?? (await addUser(services, { name: '', phone, email: null, passwordHash: null }));
  return userId ?? userWithPhone(services, phone);
}

export async function registerUser(
  services: Services,
  { name, email, password }: { name: string; email: string; password: string },
  address: string,
): Promise<string> {
  await spend(services, [{ key: `sign-ups from ${address}`, most: 60, minutes: 60 }]);
  const userId = await addUser(services, {
    name,
    phone: null,
    email,
    passwordHash: await hashPassword(password),
  });
  if (userId) return userId;
  const message = 'This email already has an account. Sign in instead.';
  throw new Refusal(409, 'email_taken', message, { email: message });
}

export async function userWithPassword(
  services: Services,
  email: string,
  password: string,
  address: string,
): Promise<string> {
  // The tightest limit is per address, so that a stranger cannot lock an owner out so easily.
  const limits = [
    { key: `passwords for ${email} from ${address}`, most: 10, minutes: 15 },
    { key: `passwords from ${address}`, most: 50, minutes: 15 },
    { key: `passwords for ${email}`, most: 60, minutes: 60 },
  ];
  await spend(services, limits);
  const user = await services.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await isPassword(user?.passwordHash ?? null, password);
  if (!user || !matches) throw unauthorised('That email or password is wrong.');
  await giveBack(services, limits);
  return user.id;
}
