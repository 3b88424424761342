import { randomInt } from 'node:crypto';
import type { ServerInfo } from '@fees/core/api/auth';
import { MINUTE_MS, addMs } from '@fees/core/calendar';
import { normalisePhone } from '@fees/core/phone';
import { invalid, tooMany, unauthorised } from '../http/errors';
import type { Services } from '../services';
import { hashSecret } from './sessions';
import { giveBack, spend } from './throttle';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const DAY_MINUTES = 24 * 60;

export interface CodeSender {
  delivery: ServerInfo['codeDelivery'];
  make(): string;
  deliver(phone: string, code: string): Promise<void>;
}

export const randomCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

/** With no gateway the operator reads the code off the terminal. It stays out of the log. */
export const consoleCodes: CodeSender = {
  delivery: 'console',
  make: randomCode,
  deliver: (phone, code) => {
    process.stderr.write(`Sign-in code for the number ending ${phone.slice(-4)}: ${code}\n`);
    return Promise.resolve();
  },
};

export function mobileNumber(typed: string, field = 'phone'): string {
  const phone = normalisePhone(typed);
  if (!phone)
    throw invalid(field, 'Enter a 10-digit mobile number, or start with + and the country code.');
  return phone;
}

export async function sendCode(services: Services, phone: string, address: string): Promise<void> {
  const { db, clock, codes, config } = services;
  await spend(services, [
    { key: `codes from ${address}`, most: 60, minutes: 60 },
    { key: `codes to ${phone}`, most: 5, minutes: 60 },
    { key: `daily codes to ${phone}`, most: 10, minutes: DAY_MINUTES },
    { key: 'daily codes', most: config.CODES_PER_DAY, minutes: DAY_MINUTES },
  ]);
  const code = codes.make();
  const row = {
    phone,
    codeHash: hashSecret(code),
    tries: 0,
    expiresAt: addMs(clock.now(), CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('signInCodes')
    .values(row)
    .onConflict((clash) => clash.column('phone').doUpdateSet(row))
    .execute();
  await codes.deliver(phone, code);
}

/** Uses up the phone's code, or refuses. */
export async function redeemCode(
  services: Services,
  phone: string,
  code: string,
  address: string,
): Promise<void> {
  const { db, clock } = services;
  const limits = [{ key: `code guesses from ${address}`, most: 50, minutes: 15 }];
  await spend(services, limits);
  const live = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('phone', '=', phone)
    .where('expiresAt', '>', clock.now())
    .returning('tries')
    .executeTakeFirst();
  if (!live) throw unauthorised('This code has expired or was already used. Ask for a new one.');
  if (live.tries > TRIES_PER_CODE) throw tooMany('Too many wrong codes. Ask for a new one.');
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', hashSecret(code.replace(/\s/g, '')))
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw unauthorised('That code is wrong. Check it and try again.');
  await giveBack(services, limits);
}
