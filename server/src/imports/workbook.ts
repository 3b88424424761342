import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { mapValues } from 'lodash-es';
import readXlsxFile from 'read-excel-file/universal';
import { Refusal } from '../http/errors';
import { keepRow, tooLarge, unreadable, type Sheet, type SheetRow } from './sheet';

const MAX_UNPACKED_MB = 30;
const MAX_GRID_CELLS = 3_000_000;
const EXCEL_LAST_ROW = 1_048_576;
const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)(?=\s)[^<>]*?\sr\s*=\s*["']([A-Z]*)(\d+)[^<>]*>/g;

function unpack(bytes: Uint8Array): Unzipped {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked <= MAX_UNPACKED_MB * 1024 * 1024) return true;
      throw tooLarge(
        `This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Copy the students into a new one, or save them as CSV.`,
      );
    },
  });
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills the whole grid up to the farthest value, so one stray cell could use all memory. */
function checkGrids(parts: Unzipped): void {
  let earlierCells = 0;
  for (const part of Object.values(parts)) {
    let [height, width, filled] = [0, 0, 0];
    for (const [tag, letters = '', row] of strFromU8(part).matchAll(ROW_OR_CELL)) {
      height = Math.max(height, Number(row));
      if (letters && !tag.endsWith('/>')) {
        width = Math.max(width, columnNumber(letters));
        filled = height * width;
      }
      if (height > EXCEL_LAST_ROW || earlierCells + filled + height > MAX_GRID_CELLS) {
        throw tooLarge(
          `This workbook reaches as far as ${letters ? 'cell' : 'row'} ${letters}${row}, which is too large to read. Copy the students into a new one.`,
        );
      }
    }
    earlierCells += filled + height;
  }
}

/** The reader gives a cell such as #REF! as empty, which would pass for a balance of 0. */
const withErrorsAsText = (part: Uint8Array): Uint8Array =>
  strToU8(strFromU8(part).replace(/(<(?:\w+:)?c\s[^<>]*?\bt=")e"/g, '$1str"'));

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#DATE';
  // A formula's result can have more decimals than the sheet shows. Percentages are below 1.
  if (typeof cell === 'number') return String(Number(cell.toFixed(Math.abs(cell) < 1 ? 4 : 2)));
  return String(cell ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    checkGrids(parts);
    // Packed again without compression, so that the reader sees only what was checked.
    const sheets = await readXlsxFile(
      zipSync(mapValues(parts, withErrorsAsText), { level: 0 }).buffer,
    );
    return sheets.map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => keepRow(rows, index + 1, cells.map(cellText)));
      return { name: sheet, rows };
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      'This file is damaged, or is not an Excel workbook. Open it and save it again as .xlsx or CSV.',
    );
  }
}
