import { isEqual, maxBy } from 'lodash-es';
import {
  IMPORT_FIELDS,
  type ImportChoices,
  type ImportField,
  type ImportPreview,
} from '@fees/core/api/imports';
import { invalid } from '../http/errors';
import { correctColumns, countKnownHeadings, guessColumns, type ColumnMap } from './headings';
import { MAX_ROWS, tooManyRows, TOP_ROWS, unreadable, type Sheet, type SheetRow } from './sheet';
import { readTextFile } from './textFile';
import { readWorkbook } from './workbook';

export interface TableRow {
  line: number;
  values: Record<ImportField, string>;
  /** It runs past the last heading, so its cells may have slid into the wrong columns. */
  overflows: boolean;
}

/** A file's students as text, by field. Nothing of an unknown column gets past here but an example. */
export interface Table extends Pick<ImportPreview, 'sheets' | 'sheet' | 'columns'> {
  rows: TableRow[];
}

const ZIP_START = '504b0304';
const OLD_EXCEL_START = 'd0cf11e0';
const EXAMPLE_LENGTH = 60;
const SPLIT_AMOUNT = /\t[^\d\t]{0,5}\d\d?(\t\d\d)?\t\d{3}(?!\d)/;
const TOTAL = /^((grand|sub)[ -]?)?(totals?|sum|कुल|योग)($|[\s:(=-])/i;
/** What people write in a cell to say that there is nothing. */
const NOTHING = /^([-–—.?]+|n\/a|n\.a\.?|na|nil+|none|null)$/i;

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const start = bytes.toString('hex', 0, 4);
  if (start === OLD_EXCEL_START) {
    throw unreadable(
      'This is an old .xls file, or has a password. Save it as "Excel Workbook (.xlsx)" with no password.',
    );
  }
  return start === ZIP_START ? readWorkbook(bytes) : [readTextFile(bytes)];
}

function headingRow({ rows }: Sheet): SheetRow | undefined {
  const top = rows.slice(0, TOP_ROWS);
  // A row with a phone or an amount in it is a student, even if it has a word like "Monthly".
  const wordy = top.filter(({ cells }) => !cells.some((cell) => /^[+₹]?[\d ,.-]{3,}$/.test(cell)));
  const best = maxBy(top, ({ cells }) => countKnownHeadings(cells));
  if (best && countKnownHeadings(best.cells) > 1) return best;
  const widest = maxBy(wordy, ({ cells }) => cells.length);
  const known = wordy.find(({ cells }) => countKnownHeadings(cells) > 0);
  if (known && known.cells.length === widest?.cells.length) return known;
  return wordy.length < top.length && widest && widest.cells.length > 1 && widest === top[0]
    ? widest
    : undefined;
}

function chooseSheet(sheets: readonly Sheet[], wanted: string | undefined): Sheet {
  const hasNames = (sheet: Sheet): boolean =>
    'name' in guessColumns(headingRow(sheet)?.cells ?? []);
  const sheet = wanted
    ? sheets.find(({ name }) => name === wanted)
    : (sheets.find(hasNames) ?? sheets[0]);
  if (sheet) return sheet;
  throw wanted
    ? invalid('sheet', `The file has no sheet named ${wanted}.`)
    : unreadable('The file is empty.');
}

function valuesOf(cells: readonly string[], columns: ColumnMap): TableRow['values'] {
  const entries = IMPORT_FIELDS.map((field) => {
    const cell = cells[columns[field] ?? -1] ?? '';
    return [field, field !== 'name' && NOTHING.test(cell) ? '' : cell];
  });
  return Object.fromEntries(entries) as TableRow['values'];
}

function isStudent({ cells }: SheetRow, values: TableRow['values'], isLast: boolean): boolean {
  const { monthlyFee, discount, openingBalance, ...words } = values;
  if (/\d{7}/.test(values.payerPhone.replace(/[ -]/g, ''))) return true;
  const label = values.name || cells.find((cell) => /\p{L}/u.test(cell));
  if (TOTAL.test(label ?? '') || TOTAL.test(cells[0] ?? '')) return false;
  // A last row of amounts alone is a total without its label.
  return (
    Object.values(words).some(Boolean) || (!isLast && !!(monthlyFee || discount || openingBalance))
  );
}

/** In a CSV, a bare `1,500` becomes two cells and pushes the rest along, even if the last is empty. */
function runsPast({ cells, width }: SheetRow, headings: SheetRow): boolean {
  if (width <= headings.width) return false;
  return cells.length > headings.width || SPLIT_AMOUNT.test(cells.join('\t'));
}

export async function readTable(bytes: Buffer, choices: ImportChoices): Promise<Table> {
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  const sheet = chooseSheet(sheets, choices.sheet);
  const top = headingRow(sheet);
  const { line: headingLine = 0, cells: headings = [] } = top ?? {};
  const columns = correctColumns(guessColumns(headings), choices.columns);
  const body = sheet.rows.filter(
    ({ line, cells }) => line > headingLine && !isEqual(cells, headings),
  );
  const isText = sheet.name === '';

  const rows = body.flatMap((row, index) => {
    const values = valuesOf(row.cells, columns);
    const overflows = isText && top !== undefined && runsPast(row, top);
    return isStudent(row, values, index === body.length - 1)
      ? { line: row.line, values, overflows }
      : [];
  });
  if (rows.length > MAX_ROWS) throw tooManyRows();

  const width = Math.max(headings.length, ...body.map(({ cells }) => cells.length));
  return {
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    rows,
    columns: Array.from({ length: width }, (_, place) => ({
      heading: headings[place]?.slice(0, EXAMPLE_LENGTH) ?? '',
      example: body.find(({ cells }) => cells[place])?.cells[place]?.slice(0, EXAMPLE_LENGTH) ?? '',
      field: IMPORT_FIELDS.find((field) => columns[field] === place) ?? null,
    })),
  };
}
