import { z } from 'zod';
import { clientId, id, line, text } from './common';

export const subjectFields = z.object({ name: line("Enter the subject's name.", 60) });
export const newSubject = subjectFields.extend({ id: clientId.optional() });
export const subject = z.object({ id: z.string(), name: z.string() });
export type Subject = z.output<typeof subject>;

export const batchFields = z.object({
  name: line("Enter the batch's name."),
  subjectIds: z.array(id).max(30, 'A batch can have at most 30 subjects.').optional(),
  schedule: text(200).optional(),
  defaultFeePlanId: id.nullish(),
});
export const newBatch = batchFields.extend({ id: clientId.optional() });
export type NewBatch = z.output<typeof newBatch>;
export const batchEdit = batchFields.extend({ archived: z.boolean() }).partial();
export type BatchEdit = z.output<typeof batchEdit>;

export const batch = z.object({
  id: z.string(),
  name: z.string(),
  schedule: z.string(),
  subjectIds: z.array(z.string()),
  subjectNames: z.array(z.string()),
  defaultFeePlanId: z.string().nullable(),
  archived: z.boolean(),
  /** Active students only. */
  studentCount: z.number(),
});
export type Batch = z.output<typeof batch>;

export const batchJoiners = z.object({
  studentIds: z.array(id).min(1, 'Choose a student.').max(5000, 'Choose at most 5,000 students.'),
});
