import { z } from 'zod';
import { CURRENCIES } from '../money';
import { PLAN_TIERS } from '../tiers';
import { clientId, line, wholeNumber } from './common';

export const CHANNELS = ['whatsapp', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];
export const channel = z.enum(CHANNELS, 'Choose WhatsApp or SMS.');

const settings = z.object({
  name: line("Enter the institute's name."),
  currency: z.enum(CURRENCIES, `Choose one of ${CURRENCIES.join(', ')}.`),
  senderName: line('Enter the name that reminders are signed with.', 40),
  // Checked against the zone list on the server, which keeps that list out of the sign-in bundle.
  timeZone: line('Choose a time zone.', 60),
  reminderHour: wholeNumber(0, 23, 'The hour'),
  reminderChannel: channel,
  planTier: z.enum(PLAN_TIERS, 'Choose the free, standard or pro plan.'),
  upiId: z
    .string()
    .trim()
    .regex(/^([\w.-]{2,60}@[a-z][a-z0-9.]{1,30})?$/i, 'A UPI id looks like name@bank.'),
});

export const newInstitute = settings
  .partial({
    currency: true,
    reminderHour: true,
    reminderChannel: true,
    planTier: true,
    upiId: true,
  })
  .extend({ id: clientId.optional() });
export type NewInstitute = z.output<typeof newInstitute>;

export const instituteEdit = settings.partial();
export type InstituteEdit = z.output<typeof instituteEdit>;

export const institute = settings.extend({
  id: z.string(),
  ownerId: z.string(),
  studentLimit: z.number().nullable(),
  activeStudents: z.number(),
  /** False where the operator's setting reserves the choice of tier. */
  canChooseTier: z.boolean(),
  /** The owner's pending request to delete everything. It can be cancelled until `deletesAt`. */
  deletion: z.object({ requestedAt: z.string(), deletesAt: z.string() }).nullable(),
  createdAt: z.string(),
});
export type Institute = z.output<typeof institute>;

export const DAYS_TO_CANCEL_DELETION = 7;

export const deletionRequest = z.object({ name: line("Type the institute's name.") });

// A phone's keyboard changes capitals and apostrophes by itself.
const plainly = (name: string): string => name.normalize().toLowerCase().replace(/[‘’]/g, "'");

export const isInstituteName = (typed: string, name: string): boolean =>
  plainly(typed) === plainly(name);
