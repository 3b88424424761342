import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { maxBy } from 'lodash-es';
import Papa from 'papaparse';
import { countKnownHeadings } from './headings';
import { keepRow, tooManyRows, TOP_ROWS, unreadable, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = ['\t', ',', ';', '|'];
/** Empty ones included, of which a spreadsheet can write many after the last row. */
const MAX_LINES = 200_000;
const SAMPLE_LENGTH = 20_000;

/** The one that gives the best row of headings. Papa's own guess is misled by a title. */
function delimiterOf(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const top = data.slice(0, TOP_ROWS);
    const splitRows = top.filter((cells) => cells.length > 1).length;
    return Math.max(0, ...top.map(countKnownHeadings)) * TOP_ROWS + splitRows;
  });
}

export function readTextFile(bytes: Uint8Array): Sheet {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw unreadable(
      'This file is not UTF-8 text, so names could come out garbled. In Excel, choose Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".',
    );
  }
  const rows: SheetRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    newline: '\n',
    step: ({ data, errors }) => {
      line += 1;
      if (line > MAX_LINES) throw tooManyRows();
      if (errors.length > 0) {
        throw unreadable(`Line ${line} has a quotation mark (") that is not closed. Remove it.`);
      }
      keepRow(rows, line, data);
    },
  });
  return { name: '', rows };
}
