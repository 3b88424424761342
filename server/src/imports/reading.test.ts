import { beforeEach, describe, expect, test } from 'vitest';
import { IMPORT_TEMPLATE } from '@fees/core/api/imports';
import { useTestServer } from '../testing/server';
import { blockers, previewOf, upload } from '../testing/upload';
import { workbook } from '../testing/workbook';

const server = useTestServer();
let owner;
beforeEach(async () => {
  owner = await server.owner();
});

const HEADINGS = [
  'Name',
  'Payer Name',
  'Phone',
  'Batch',
  'Monthly Fee',
  'Start Date',
  'Opening Balance',
];
const ROWS = [
  ['Asha Verma', 'Sunil Verma', '+919876543210', 'Class 9', '1500', '2027-01-09', '125000'],
  ['आरव शर्मा', 'मीना शर्मा', '+919123456789', 'Class 10', '2000', '2026-06-15', ''],
];
const lines = (rows, delimiter = ',') => rows.map((row) => row.join(delimiter)).join('\n');
const CLEAN = lines([HEADINGS, ...ROWS]);
const headed = (headings) => `${headings}\n${lines(ROWS)}`;
const studentsIn = async (file, choices = {}) =>
  (await previewOf(owner, file, choices)).rows.map(({ student }) => student);
const oneCell = (heading, cell) => previewOf(owner, `Name\tFee\t${heading}\nAsha\t1500\t${cell}`);

test('a clean file', async () => {
  const preview = await previewOf(owner, CLEAN);
  expect(preview.canImport).toBe(true);
  expect(preview.rows).toMatchObject([
    {
      line: 2,
      problems: [],
      student: {
        name: 'Asha Verma',
        payerName: 'Sunil Verma',
        payerPhone: '+919876543210',
        batch: 'Class 9',
        fee: 150_000,
        startDate: '2027-01-09',
        openingBalance: 12_500_000,
      },
    },
    { line: 3, problems: [], student: { name: 'आरव शर्मा', openingBalance: 0 } },
  ]);
});

describe('gives the same students as the clean file', () => {
  const utf16 = Buffer.from(`\uFEFF${lines([HEADINGS, ...ROWS], '\t')}`, 'utf16le');
  test.each(
    Object.entries({
      'usual headings': headed(
        "Student Name,Father's Name,Mobile No,Class,Fees (₹),Joining Date,Balance",
      ),
      'abbreviated headings': headed(
        'NAME OF STUDENT,guardian,Ph. No.,Std,Fee p.m.,D.O.J.,Prev. Bal',
      ),
      'Hindi headings': headed('छात्र का नाम,पिता का नाम,मोबाइल नंबर,कक्षा,मासिक शुल्क,प्रवेश तिथि,बकाया'),
      'two name columns': CLEAN.replace('Name,', 'first_name,last_name,')
        .replace('Phone', 'guardian_phone')
        .replace('Asha ', 'Asha,')
        .replace('आरव ', 'आरव,'),
      'another order': lines([HEADINGS, ...ROWS].map((row) => row.toReversed())),
      'unknown columns': lines([
        ['S.No', 'Date of Birth', 'Student Mobile', ...HEADINGS],
        ...ROWS.map((row) => ['1', '31/31/12', '9000000000', ...row]),
      ]),
      'a title, gaps and a total': `Sample Classes, Pune\n\n${lines([HEADINGS, ROWS[0], [',,,'], ROWS[1]])}\n\nTotal,,,,3500,,125000\n`,
      'a total with no label': `${CLEAN}\n,,,,3500,,125000`,
      'repeated headings': lines([HEADINGS, ROWS[0], HEADINGS, ROWS[1]]),
      'semicolons under a title': `Fees, 2027, all batches\n${lines([HEADINGS, ...ROWS], ';')}`,
      'a byte-order mark and Windows line ends': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
      'UTF-16': utf16,
      'big-endian UTF-16': Buffer.from(utf16).swap16(),
      'a workbook with number and date cells': workbook({
        Cover: [['Sample Classes']],
        Students: [
          ['Fee register'],
          [],
          HEADINGS,
          [
            'Asha Verma',
            'Sunil Verma',
            9876543210,
            'Class 9',
            1500.0000001,
            new Date('2027-01-09'),
            125000,
          ],
          ['आरव शर्मा', 'मीना शर्मा', 919123456789, 'Class 10', 2000, new Date('2026-06-15'), null],
          ['Grand Total', null, null, null, 3500],
        ],
      }),
    }),
  )('%s', async (_form, file) => {
    expect(await studentsIn(file)).toEqual(await studentsIn(CLEAN));
    expect((await previewOf(owner, file)).canImport).toBe(true);
  });
});

test.each([
  [
    'Phone',
    { payerPhone: '+919876543210' },
    [
      '98765 43210',
      '098765-43210',
      '+91 98765 43210',
      '9876543210.0',
      '9.87654321E+09',
      "'9876543210",
      '9876543210 / 9123456789',
      '९८७६५४३२१०',
    ],
  ],
  ['Balance', { openingBalance: 150_000 }, ['₹1,500', 'Rs. 1,500/-', '1500.00', ' 1 500 ']],
  ['Balance', { openingBalance: 12_500_000 }, ['1,25,000', '125,000']],
  ['Balance', { openingBalance: 0 }, ['Nil', '-', 'Paid', '0']],
  ['Discount', { discount: 0, discountPercent: 10 }, ['10%', '10 %', '0.1']],
  ['Discount %', { discount: 0, discountPercent: 10 }, ['10']],
  ['Concession', { discount: 20_000, discountPercent: null }, ['200', '₹200']],
  [
    'Start',
    { startDate: '2027-01-09' },
    [
      '09/01/2027',
      '9-1-27',
      '9.1.2027',
      '9 Jan 2027',
      '09-Jan-27',
      '9th January, 2027',
      'Jan 9, 2027',
      '2027/01/09',
      '2027-01-09 00:00:00',
      '46396',
    ],
  ],
])('%s is read as %o', async (heading, student, cells) => {
  for (const cell of cells) {
    const preview = await oneCell(heading, cell);
    expect([cell, preview]).toMatchObject([cell, { canImport: true, rows: [{ student }] }]);
  }
});

test.each([
  ['Start', '31/02/2027', /no such date/],
  ['Start', '01/25/2027', /month first/],
  ['Start', '9 Jan', /not a full date/],
  ['Start', '9/1/1927', /year must be/],
  ['Balance', 'two months', /"two months" cannot be read/],
  ['Balance', '-500', /negative/],
  ['Balance', '1.500', /two digits after/],
  ['Discount', '120%', /over 100%/],
  ['Notes', 'long '.repeat(500), /too long/],
])('a bad %s blocks the import (%#)', async (heading, cell, cause) => {
  const preview = await oneCell(heading, cell);
  expect(preview.canImport).toBe(false);
  expect(blockers(preview)).toEqual([expect.stringMatching(cause)]);
});

test('no date of a month-first column is guessed', async () => {
  const preview = await previewOf(owner, 'Name,Fee,DOJ\nAsha,900,01/09/2027\nRavi,900,01/25/2027');
  expect(blockers(preview)).toEqual([
    expect.stringMatching(/^2: .*month first/),
    expect.stringMatching(/^3: .*month first/),
  ]);
});

test.each([
  ['', /missing/],
  ['12345', /not a valid mobile/],
  ['9.19877E+11', /Excel shortened/],
])('the phone "%s" is only a warning', async (phone, cause) => {
  const { canImport, rows } = await oneCell('Phone', phone);
  expect(canImport).toBe(true);
  expect(rows[0].problems).toEqual([
    { field: 'payerPhone', blocks: false, message: expect.stringMatching(cause) },
  ]);
});

test('an amount split by its own comma is caught', async () => {
  const preview = await previewOf(
    owner,
    'Name,Fee,Balance\nAsha,1,500,\nRavi,1,500,200\nMira,900,,',
  );
  expect(blockers(preview)).toEqual([
    expect.stringMatching(/^2: .*more cells/),
    expect.stringMatching(/^3: .*more cells/),
  ]);
});

test('the owner corrects the columns, also of rows with no headings', async () => {
  const file = 'Asha\t9876543210\t1500\nRavi\t9123456789\t900';
  expect((await previewOf(owner, file)).problems[0].message).toMatch(
    /No column of students' names/,
  );
  expect(await studentsIn(file, { columns: 'name:0,payerPhone:1,monthlyFee:2' })).toMatchObject([
    { name: 'Asha', fee: 150_000 },
    { name: 'Ravi', payerPhone: '+919123456789' },
  ]);
  const [asha] = await studentsIn(CLEAN, { columns: 'openingBalance:,notes:3' });
  expect(asha).toMatchObject({ openingBalance: 0, batch: '', notes: 'Class 9' });
});

test('a broken formula is not taken for an empty cell', async () => {
  const row =
    '<row r="2"><c r="A2" t="str"><v>Asha</v></c><c r="B2"><v>900</v></c><c r="C2" t="e"><v>#REF!</v></c></row>';
  const preview = await previewOf(owner, workbook({ A: [['Name', 'Fee', 'Balance']] }, row));
  expect(blockers(preview)).toEqual([expect.stringMatching(/^2: The balance "#REF!"/)]);
});

test('the owner picks a sheet', async () => {
  const file = workbook({ Morning: [HEADINGS, ROWS[0]], Evening: [HEADINGS, ROWS[1]] });
  expect(await previewOf(owner, file)).toMatchObject({
    sheets: ['Morning', 'Evening'],
    sheet: 'Morning',
  });
  expect(await studentsIn(file, { sheet: 'Evening' })).toMatchObject([{ name: 'आरव शर्मा' }]);
});

test("all of the template's columns are known", async () => {
  const { columns, problems } = await previewOf(owner, IMPORT_TEMPLATE);
  expect(columns.filter(({ field }) => field)).toHaveLength(11);
  expect(problems[0].message).toMatch(/no students/);
});

test.each([
  ['an empty file', () => '\n', 422, /empty/],
  ['a Windows code page', () => Buffer.from('Name,Fee\nJosé,900', 'latin1'), 422, /CSV UTF-8/],
  ['unmarked UTF-16', () => Buffer.from('Name,Fee\nAsha,900', 'utf16le'), 422, /CSV UTF-8/],
  ['an open quotation mark', () => 'Name,Fee\n"Asha,900\nRavi,900', 422, /Line 2 .*not closed/],
  ['an old Excel file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, /old \.xls/],
  ['half a workbook', () => workbook({ A: ROWS }).subarray(0, 300), 422, /damaged/],
  ['over 5 MB', () => 'a'.repeat(5 * 1024 * 1024 + 1), 413, /5 MB/],
  ['over 10,000 rows', () => `Name,Fee\n${'Asha,900\n'.repeat(10_001)}`, 413, /10,000 rows/],
  ['a huge unpacked size', () => workbook({ A: ROWS }, ' '.repeat(32_000_000)), 413, /30 MB/],
  [
    'a far stray cell',
    () => workbook({ A: ROWS }, '<row r="900000"><c r="XFD900000"><v>1</v></c></row>'),
    413,
    /XFD900000/,
  ],
])('%s is refused with the cause', async (_what, file, status, cause) => {
  expect(await upload(owner, '/imports/preview', file())).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(cause) } },
  });
});
