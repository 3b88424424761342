import { z } from 'zod';
import { day, id, instant, month } from './common';

export const MARKS = ['present', 'absent', 'late'] as const;
export type Mark = (typeof MARKS)[number];
const mark = z.enum(MARKS, 'Choose present, absent or late.');

export const registerQuery = z.object({ date: day });
/** One batch's marks on one date. */
export const register = z.object({ marks: z.array(z.object({ studentId: z.string(), mark })) });
export type Register = z.output<typeof register>;

export const registerEdit = z.object({
  date: day,
  marks: z
    .array(z.object({ studentId: id, mark, editedAt: instant.optional() }))
    .min(1, 'Mark at least one student.')
    .max(5000, 'Mark at most 5,000 students at once.'),
});
export type RegisterEdit = z.output<typeof registerEdit>;

const tally = z.object({ present: z.number(), absent: z.number(), late: z.number() });
export type Tally = z.output<typeof tally>;

export const attendanceQuery = z.object({ month: month.optional() });
export const studentAttendance = z.object({
  /** Over all time, as is `tally`. Null until something is marked. */
  percent: z.number().nullable(),
  tally,
  /** The month's marks by date. */
  marks: z.array(z.object({ date: z.string(), batchId: z.string(), mark })),
});
export type StudentAttendance = z.output<typeof studentAttendance>;

export function tallyOf(marks: readonly (Mark | undefined)[]): Tally {
  const count = (wanted: Mark): number => marks.filter((one) => one === wanted).length;
  return { present: count('present'), absent: count('absent'), late: count('late') };
}

/** Late counts as attended. One absence is never rounded away to 100. */
export function attendedPercent({ present, absent, late }: Tally): number | null {
  const total = present + absent + late;
  if (total === 0) return null;
  return Math.min(absent > 0 ? 99 : 100, Math.round((100 * (present + late)) / total));
}
