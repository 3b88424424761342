import { z } from 'zod';
import { text } from './common';

export const NOTE_ACTION = 'note.created';

export const activityEntry = z.object({
  id: z.string(),
  studentId: z.string().nullable(),
  /** Null for what the server did by itself. */
  actorId: z.string().nullable(),
  /** Null also when the actor has deleted their account. */
  actorName: z.string().nullable(),
  /** Null also when the student has been deleted. */
  studentName: z.string().nullable(),
  action: z.string(),
  detail: z.string(),
  at: z.string(),
});
export type ActivityEntry = z.output<typeof activityEntry>;

export const newNote = z.object({
  text: text(1000).min(1, 'Write the note.'),
  /** A note by someone who sees amounts may hold one, so other staff read it only if this is set. */
  forAllStaff: z.boolean().optional(),
});
export type NewNote = z.output<typeof newNote>;
