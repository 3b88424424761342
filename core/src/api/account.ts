import { z } from 'zod';
import { newPassword, registration } from './auth';
import { clientId, email, text } from './common';

export const profileEdit = registration.pick({ name: true });
export type ProfileEdit = z.output<typeof profileEdit>;

export const passwordChange = z.object({
  password: newPassword,
  /** Needed by someone who has a password. */
  currentPassword: z.string().max(200).optional(),
  /** Needed by someone who has signed in by phone only. */
  email: email.optional(),
});
export type PasswordChange = z.output<typeof passwordChange>;

export const newFeedback = z.object({
  id: clientId.optional(),
  text: text(2000).min(1, 'Write your question or idea.'),
});
export type NewFeedback = z.output<typeof newFeedback>;

export const feedback = z.object({
  id: z.string(),
  userId: z.string(),
  text: z.string(),
  status: z.enum(['open', 'answered']),
  answer: z.string().nullable(),
  createdAt: z.string(),
});
export type Feedback = z.output<typeof feedback>;
