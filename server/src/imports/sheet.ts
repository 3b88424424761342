import { Refusal } from '../http/errors';

export const MAX_ROWS = 10_000;
export const MAX_COLUMNS = 200;
/** How far down the headings are looked for. */
export const TOP_ROWS = 30;
/** Longer than any field, so that a cell that was cut is still refused as too long. */
const LONGEST_CELL = 2001;

export interface SheetRow {
  line: number;
  cells: string[];
  /** With the empty cells at the end, which `cells` leaves out. */
  width: number;
}

/** Rows with something in them, as text. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export const unreadable = (message: string): Refusal => new Refusal(422, 'unreadable', message);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
export const tooManyRows = (): Refusal =>
  tooLarge(`The file has more than ${MAX_ROWS.toLocaleString('en')} rows. Split it into parts.`);

/** Control characters, and the invisible marks that come along with a copied contact. */
const INVISIBLE = /[^\P{Cc}\s]|[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

const tidy = (cell: string): string =>
  cell.replace(INVISIBLE, '').trim().slice(0, LONGEST_CELL).normalize();

/** Adds a row unless it is empty, and stops a file that is too long as soon as that shows. */
export function keepRow(rows: SheetRow[], line: number, raw: readonly string[]): void {
  const cells = raw.slice(0, MAX_COLUMNS).map(tidy);
  while (cells.at(-1) === '') cells.pop();
  if (cells.length > 0) rows.push({ line, cells, width: raw.length });
  if (rows.length > MAX_ROWS + TOP_ROWS) throw tooManyRows();
}
