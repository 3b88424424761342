import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { page, refusal } from '../../testing/fakeServer';
import { press, type } from '../../testing/gestures';
import { renderScreen } from '../../testing/renderScreen';
import { StudentImportPage } from './StudentImportPage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../platform/readPicked', () => ({ readPicked: async () => new ArrayBuffer(8) }));

const summary = { students: 1, skipped: 0, feesRaised: 150_000, openingBalances: 240_000 };
const student = { name: 'Asha Verma', payerName: '', batch: '', fee: 150_000, openingBalance: 0 };
const preview = {
  sheets: [''],
  sheet: '',
  columns: [{ heading: 'Dues', example: '2400', field: 'openingBalance' }],
  billFrom: '2027-03',
  dueDay: 5,
  problems: [],
  rows: [{ line: 2, outcome: 'new', student, problems: [] }],
  newBatches: [],
  newPlans: [],
  summary,
  overLimit: null,
  canImport: true,
};

const open = (answer) =>
  renderScreen(StudentImportPage, {
    routes: {
      'GET I/fee-plans': page([]),
      'POST I/imports/preview': answer,
      'POST I/imports': summary,
    },
  });

async function pickFile(size = 8) {
  (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: [{ name: 'list.csv', size }] });
  await press('Choose a file');
}

test('the file is confirmed with the bytes and the columns of its preview', async () => {
  const { sent } = await open(preview);
  await pickFile();
  await screen.findByText('₹3,900');
  await press('Columns', 'tab');
  await press(/^Dues/);
  await press('Notes', 'radio');
  await waitFor(() => expect(sent('POST I/imports/preview')).toHaveLength(2));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Import 1 student' })).toBeEnabled(),
  );
  await press('Import 1 student');
  await screen.findByText('1 student imported');
  const [confirmed] = sent('POST I/imports');
  expect(confirmed.params).toEqual({ fileName: 'list.csv', columns: 'notes:0' });
  expect(confirmed.body).toBe(sent('POST I/imports/preview')[1].body);
});

test('a problem is shown by its line, and stops the import', async () => {
  const problems = [{ field: 'startDate', message: 'There is no such date.', blocks: true }];
  await open({ ...preview, canImport: false, rows: [{ ...preview.rows[0], problems }] });
  await pickFile();
  await screen.findByText('There is no such date.');
  expect(screen.getByText('Line 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 student' })).toBeDisabled();
});

test('pasted rows that are refused can be edited', async () => {
  await open(refusal(422, 'Line 1 has a quotation mark.'));
  await press('Paste rows');
  await type('Rows', '"Asha');
  await press('Check the rows');
  await screen.findByText('Line 1 has a quotation mark.');
  await press('Edit the rows');
  expect(await screen.findByDisplayValue('"Asha')).toBeOnTheScreen();
});

test('a file over the limit is not sent', async () => {
  const { sent } = await open(preview);
  await pickFile(6_000_000);
  await screen.findByText(/over 5 MB/);
  expect(sent('POST I/imports/preview')).toEqual([]);
});
