import { IMPORT_FIELDS, type ImportField } from '@fees/core/api/imports';

/** The place of each field's column, counted from 0. */
export type ColumnMap = Partial<Record<ImportField, number>>;

const STUDENT = '(student|stu|stud|std|child|pupil|candidate|learner)s?';
const PAYER = '(payer|parent|guardian|father|parents?guardian|fathers?(guardian|mother|husband))s?';
const NUMBER = '(no|nos|num|number)?1?';
const PHONE = `(phone|ph|phn|mobile|mob|mo|cell|contact|tel|telephone|whatsapp|(mobile|cell|contact)phone)${NUMBER}`;
const MAIL = 'e?mail(id|address)?';
const FEE = '(fees?|amount|amt|charges?)(amount|amt)?';
const DATE = '(date|dt|on|month)';
const JOINING =
  '(start|starting|started|join|joining|joined|admission|adm|admitted|enroll?(ment|ed)?|registration|reg)';
const OWED = '(balance|bal|dues?|pending|outstanding|arrears?|unpaid|remaining)';

/** Headings in lower case without spaces or punctuation. Where a file has several, the first wins. */
const HEADINGS: Record<ImportField, string[]> = {
  name: [
    `${STUDENT}(full)?name|nameof(the)?${STUDENT}|(छात्र|छात्रा|विद्यार्थी)(का)?नाम`,
    'fullname|names?|naam|नाम',
    `(${STUDENT})?(first|given)name|first`,
    `${STUDENT}|छात्र|विद्यार्थी`,
  ],
  lastName: [`(${STUDENT})?(last|sur|family)name|last|lname|उपनाम`],
  payerName: [
    'payers?(name)?',
    `${PAYER}(full)?(name)?|nameof(the)?${PAYER}|(पिता|अभिभावक)(कानाम|नाम)?`,
    'mothers?(name)?|contact(name|person)|माता(कानाम)?',
  ],
  payerPhone: [
    `payers?${PHONE}`,
    `${PAYER}(${PHONE}|no|number)|${PHONE}(of)?${PAYER}`,
    `(primary)?${PHONE}|(मोबाइल|फोन|फ़ोन|संपर्क)(नंबर|नम्बर|नं)?`,
    `mothers?(${PHONE}|no|number)`,
    `${STUDENT}${PHONE}|(${PHONE}){2}`,
  ],
  payerEmail: [`${PAYER}${MAIL}`, `${MAIL}|ईमेल`, `(${STUDENT}|mothers?)${MAIL}`],
  batch: [
    'batch(es)?(name)?|बैच',
    'classbatch|batchclass|group',
    '(class|std|standard|grade|course)(name)?|कक्षा',
  ],
  subject: ['subjects?(name)?|subj?|विषय'],
  feePlan: [
    '(fees?)?plan(name)?|fees?(structure|type)|package',
    '(fees?|payment|billing)?(frequency|cycle)',
  ],
  monthlyFee: [
    `(monthly|month|mthly|mly)(tuition)?(${FEE})?|${FEE}(permonth|monthly|month|pm)|मासिक(शुल्क|फीस)`,
    `(tuition)?fees?(amount|amt)?|tuition|शुल्क|फीस`,
    'amount|amt',
  ],
  startDate: [
    `${JOINING}${DATE}|(date|dt)of${JOINING}|date${JOINING}|doj|doa|प्रवेश(तिथि|दिनांक)`,
    'start|joined|joining|since',
  ],
  discount: [
    '(fees?)?(discount|disc|concession|scholarship|rebate)(amount|amt|percent|percentage)?|छूट',
  ],
  openingBalance: [
    `(opening|open|op|previous|prev|old|past)${OWED}(amount|amt|fees?)?`,
    `(total)?(${FEE})?${OWED}(${OWED}|${FEE})?|बकाया(राशि)?|बाकी|शेष`,
  ],
  notes: ['notes?|remarks?|comments?|टिप्पणी'],
};

const PATTERNS = IMPORT_FIELDS.map((field) => ({
  field,
  ranked: HEADINGS[field].map((source) => new RegExp(`^(${source})(in)?(rs|inr|rupees)?$`)),
}));

const LONGEST_HEADING = 60;
const FORMAT_HINT = /\((optional|required|[dmy]{2,4}\W[dmy]{2,4}\W[dmy]{2,4})\)/;

const bare = (heading: string): string =>
  heading
    .slice(0, LONGEST_HEADING)
    .toLowerCase()
    .replace(FORMAT_HINT, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

export function guessColumns(headings: readonly string[]): ColumnMap {
  const words = headings.map(bare);
  const columns: ColumnMap = {};
  for (const { field, ranked } of PATTERNS) {
    const place = ranked
      .map((pattern) => words.findIndex((word) => pattern.test(word)))
      .find((index) => index >= 0);
    if (place !== undefined) columns[field] = place;
  }
  return columns;
}

export const countKnownHeadings = (cells: readonly string[]): number =>
  Object.keys(guessColumns(cells)).length;

/** Applies the owner's corrections in order. A column holds one field. */
export function correctColumns(guess: ColumnMap, corrections: string | undefined): ColumnMap {
  const columns = { ...guess };
  for (const correction of corrections?.split(',') ?? []) {
    const [field, place] = correction.split(':') as [ImportField, string];
    delete columns[field];
    if (place === '') continue;
    for (const other of IMPORT_FIELDS) if (columns[other] === Number(place)) delete columns[other];
    columns[field] = Number(place);
  }
  return columns;
}
