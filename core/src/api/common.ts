import { z } from 'zod';
import { isDay, isMonth } from '../calendar';
import { AMOUNT_LIMIT_MESSAGE, MAX_AMOUNT } from '../money';

export const id = z.string().regex(/^[\w.-]{1,100}$/, 'This is not a valid id.');
/** An id made by the client, which lets a create be repeated safely. */
export const clientId = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'An id is 1 to 64 letters, digits or dashes.');

const inRange = (date: string): boolean => date >= '1990' && date < '2100';
const RANGE_MESSAGE = 'The year must be from 1990 to 2099.';

export const day = z
  .string('Choose a date.')
  .refine(isDay, { error: 'This is not a real date. Write it like 2027-03-05.', abort: true })
  .refine(inRange, RANGE_MESSAGE);

export const month = z
  .string('Choose a month.')
  .refine(isMonth, { error: 'This is not a real month. Write it like 2027-03.', abort: true })
  .refine(inRange, RANGE_MESSAGE);

export const instant = z.iso
  .datetime({ offset: true, error: 'Write the time like 2027-03-05T09:00:00Z.' })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));

const wholeAmount = z
  .number('Enter an amount.')
  .int('An amount is a whole number of paise.')
  .max(MAX_AMOUNT, AMOUNT_LIMIT_MESSAGE);
export const amount = wholeAmount.min(0, 'An amount cannot be negative.');
export const positiveAmount = wholeAmount.min(1, 'The amount must be above 0.');

export function wholeNumber(min: number, max: number, what: string): z.ZodNumber {
  const message = `${what} must be from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** Free text, which may be empty. PostgreSQL cannot store the NUL character. */
export function text(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !value.includes('\0'), 'The text holds a character that cannot be saved.');
}

/** One required line, such as a name. */
export function line(missing: string, max = 100): z.ZodString {
  return z
    .string(missing)
    .overwrite((value) => value.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(1, missing)
    .max(max, `Use at most ${max} characters.`);
}

export const email = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(z.regexes.email, 'Enter an email address like name@example.com.');

export const pageQuery = z.object({
  limit: z.coerce
    .number()
    .pipe(wholeNumber(1, 200, 'The limit'))
    .default(50),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorAnswer = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each field at fault, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorAnswer = z.output<typeof errorAnswer>;

/** Every answer carries the server's clock, which decides what "today" is. */
export const SERVER_TIME_HEADER = 'x-server-time';
