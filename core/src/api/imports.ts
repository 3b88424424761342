import { z } from 'zod';
import { PLAN_TIERS } from '../tiers';
import { id, month, text, wholeNumber } from './common';

export const MAX_IMPORT_MB = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;

export const IMPORT_FIELDS = [
  'name',
  'lastName',
  'payerName',
  'payerPhone',
  'payerEmail',
  'batch',
  'subject',
  'feePlan',
  'monthlyFee',
  'startDate',
  'discount',
  'openingBalance',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_TEMPLATE =
  'Student Name,Payer Name,Phone,Email,Batch,Fee Plan,Monthly Fee,Start Date,Discount,Opening Balance,Notes\r\n';

const COLUMN_CHOICE = `(${IMPORT_FIELDS.join('|')}):\\d{0,3}`;

export const importChoices = z.object({
  fileName: text(300).optional(),
  /** Of a workbook. The default is the first with a column of names. */
  sheet: z.string().max(100).optional(),
  /** Corrections to the guessed columns, counted from 0: `name:2,notes:` reads no notes. */
  columns: z
    .string()
    .regex(
      new RegExp(`^${COLUMN_CHOICE}(,${COLUMN_CHOICE})*$`),
      'Write the columns like name:0,payerPhone:2.',
    )
    .optional(),
  /** The first month to bill. The default is this month. */
  billFrom: month.optional(),
  /** Of the fee plans that the import creates. */
  dueDay: z.coerce
    .number()
    .pipe(wholeNumber(1, 28, 'The due day'))
    .default(5),
  /** For rows with no fee, whose batch has no fee plan either. */
  feePlanId: id.optional(),
});
export type ImportChoices = z.output<typeof importChoices>;

const importProblem = z.object({
  field: z.enum(IMPORT_FIELDS),
  message: z.string(),
  /** Nothing is imported while any problem blocks. The others are warnings. */
  blocks: z.boolean(),
});
export type ImportProblem = z.output<typeof importProblem>;

const importRow = z.object({
  /** The row's number, as a spreadsheet shows it. */
  line: z.number(),
  outcome: z.enum(['new', 'extraFee', 'skipped']),
  student: z.object({
    name: z.string(),
    payerName: z.string(),
    payerPhone: z.string(),
    phoneValid: z.boolean(),
    payerEmail: z.string().nullable(),
    batch: z.string(),
    feePlan: z.string(),
    /** The fee plan's price, before the discount. */
    fee: z.number().nullable(),
    startDate: z.string().nullable(),
    discount: z.number(),
    discountPercent: z.number().nullable(),
    openingBalance: z.number(),
    notes: z.string(),
  }),
  problems: z.array(importProblem),
});
export type ImportRow = z.output<typeof importRow>;

export const importSummary = z.object({
  students: z.number(),
  /** Rows that repeat another row, or a student who is in the app. */
  skipped: z.number(),
  /** The dues raised on saving, apart from opening balances. */
  feesRaised: z.number(),
  openingBalances: z.number(),
});
export type ImportSummary = z.output<typeof importSummary>;

export const importPreview = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(
    z.object({ heading: z.string(), example: z.string(), field: z.enum(IMPORT_FIELDS).nullable() }),
  ),
  billFrom: z.string(),
  dueDay: z.number(),
  /** Of the file as a whole. */
  problems: z.array(importProblem),
  rows: z.array(importRow),
  newBatches: z.array(z.string()),
  newPlans: z.array(z.object({ name: z.string(), amount: z.number() })),
  summary: importSummary,
  /** Set when the institute's plan has no room for these students. */
  overLimit: z
    .object({ limit: z.number(), needed: z.number(), fittingTier: z.enum(PLAN_TIERS) })
    .nullable(),
  canImport: z.boolean(),
});
export type ImportPreview = z.output<typeof importPreview>;

export const isBlocked = ({ problems }: { problems: readonly ImportProblem[] }): boolean =>
  problems.some(({ blocks }) => blocks);
