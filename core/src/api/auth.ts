import { z } from 'zod';
import { PERMISSIONS } from '../permissions';
import { email, line } from './common';
import { institute } from './institutes';

const typedPhone = z
  .string('Enter your mobile number.')
  .trim()
  .min(1, 'Enter your mobile number.')
  .max(40);
export const newPassword = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const codeRequest = z.object({ phone: typedPhone });
export const codeCheck = z.object({
  phone: typedPhone,
  code: z.string('Enter the code.').trim().min(1, 'Enter the code.').max(20),
});
export const registration = z.object({
  name: line('Enter your name.'),
  email,
  password: newPassword,
});
export const passwordSignIn = z.object({
  email,
  password: z.string('Enter your password.').min(1, 'Enter your password.').max(200),
});
export const session = z.object({ token: z.string() });

export const user = z.object({
  id: z.string(),
  /** Empty for someone who signed in by phone and has not given a name. */
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});

const permissions = z.array(z.enum(PERMISSIONS));

export const membership = z.object({
  id: z.string(),
  instituteId: z.string(),
  role: z.enum(['owner', 'staff']),
  permissions,
  status: z.enum(['invited', 'active', 'revoked']),
  /** What every member may know of the institute. Settings and the plan are the owner's. */
  institute: institute.pick({ id: true, name: true, currency: true, timeZone: true }),
});
export type Membership = z.output<typeof membership>;

export const invite = z.object({
  id: z.string(),
  instituteId: z.string(),
  instituteName: z.string(),
  permissions,
  /** An email invite is claimed with the one-time code that the owner shares. */
  needsCode: z.boolean(),
});
export type Invite = z.output<typeof invite>;

export const me = z.object({ user, memberships: z.array(membership), invites: z.array(invite) });
export type Me = z.output<typeof me>;

/** `GET /api/server`: what Sign in must know before anyone has a token. */
export const serverInfo = z.object({
  demo: z.boolean(),
  /** How a sign-in code reaches its phone. */
  codeDelivery: z.enum(['gateway', 'console', 'demo']),
  signUpOpen: z.boolean(),
});
export type ServerInfo = z.output<typeof serverInfo>;
