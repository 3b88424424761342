import { fireEvent, screen } from '@testing-library/react-native';
import { page, refusal } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { DuesPage } from './DuesPage';
import { HomePage } from './HomePage';
import { MonthSummaryPage } from './MonthSummaryPage';
import { ReportsPage } from './ReportsPage';

const due = {
  id: 'due-1',
  studentId: 'student-1',
  studentName: 'Asha Rao',
  periodLabel: 'February 2027',
  payBy: '2027-02-05',
  status: 'overdue',
  unsettled: 60_000,
  figure: 60_000,
};

const figures = {
  month: '2027-03',
  today: '2027-03-01',
  collected: 100_000,
  pending: 50_000,
  overdue: 60_000,
  next7Days: 50_000,
  stillToCollect: 110_000,
  counts: { collected: 1, pending: 1, overdue: 1, next7Days: 1 },
  collectedBefore: 30_000,
  overdueThisMonth: 0,
  progress: { billed: 150_000, paid: 100_000, waived: 0, students: 1, studentsPaid: 0 },
  chart: [{ month: '2027-03', billed: 150_000, collected: 100_000 }],
  nearest: [due],
  takingsToday: [{ method: 'upi', amount: 100_000, count: 1 }],
  refundedToday: 0,
  setup: { hasBatch: false, hasPlan: true, hasStudent: true },
};

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('the Dashboard', () => {
  it('leads from each figure to what is behind it', async () => {
    const { moves } = await renderScreen(HomePage, { routes: { 'GET I/dashboard': figures } });
    await press(/^Collected, ₹1,000, 1 payment\s₹700 more than by 1\sFeb/);
    await press(/^Overdue, ₹600, 1 due\s₹600 older/);
    await press('March 2027: ₹1,000 collected, ₹1,500 billed');
    await press('Record payment: Asha Rao, February 2027');
    expect(moves).toEqual([
      ['Dues', { filter: 'collected', month: '2027-03' }],
      ['Dues', { filter: 'overdue', month: '2027-03' }],
      ['MonthSummary', { month: '2027-03' }],
      ['RecordPayment', { studentId: 'student-1', dueId: 'due-1' }],
    ]);
  });

  it('says which cards are as of today in another month', async () => {
    const routes = { 'GET I/dashboard': ({ params }) => ({ ...figures, month: params.month }) };
    await renderScreen(HomePage, { routes });
    await press('Previous month');
    expect(await screen.findAllByText(/As of today/)).toHaveLength(2);
  });

  it("does not pass off today's overdue as that of the month shown", async () => {
    const late = { ...figures, overdueThisMonth: 60_000 };
    const routes = {
      'GET I/dashboard': ({ params }) => ({ ...late, month: params?.month ?? late.month }),
    };
    await renderScreen(HomePage, { routes });
    expect(await screen.findByText(/₹600 this month/)).toBeOnTheScreen();
    expect(screen.queryByText(/overdue today, of any month/)).toBeNull();
    await press('Previous month');
    expect(await screen.findByText(/₹600 for March/)).toBeOnTheScreen();
    expect(screen.getByText(/overdue today, of any month/)).toBeOnTheScreen();
  });

  it('shows no amount when it could not load', async () => {
    await renderScreen(HomePage, { routes: { 'GET I/dashboard': () => refusal(422, 'No') } });
    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
    expect(screen.queryByText(/₹/)).toBeNull();
  });
});

it('totals the whole Dues filter, and offers no file without the reports permission', async () => {
  const { sent } = await renderScreen(DuesPage, {
    params: { filter: 'overdue', month: '2027-01' },
    permissions: ['payments'],
    routes: {
      'GET I/dues': { ...page([due]), total: 900_000, count: 70 },
      'GET I/batches': page([]),
      'GET I/fee-plans': page([]),
    },
  });
  expect(
    await screen.findByRole('heading', { name: '₹9,000, Overdue · 70 dues' }),
  ).toBeOnTheScreen();
  expect(sent('GET I/dues')[0].params).toEqual({ filter: 'overdue', sort: 'date' });
  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});

it('shows a month without payments as zeros and a sentence', async () => {
  const still = { broughtIn: 0, billed: 0, lateFees: 0, waived: 0, collected: 0, refunded: 0 };
  const statement = { ...still, owedAtStart: 60_000, owedAtEnd: 60_000 };
  await renderScreen(MonthSummaryPage, {
    params: { month: '2027-01' },
    routes: {
      'GET I/reports/month': { collected: 0, refunded: 0, net: 0, overdueByAge: [], statement },
      'GET I/reports/forecast': { months: [{ month: '2027-04', expected: 150_000 }], credit: 0 },
    },
  });
  expect(await screen.findByText('Nothing was collected in January 2027.')).toBeOnTheScreen();
  expect(screen.getAllByText('₹600')).toHaveLength(2);
  expect(await screen.findByText('₹1,500')).toBeOnTheScreen();
});

it('names the revenue that is outside any batch', async () => {
  const rows = [{ id: null, name: null, amount: 100_000 }];
  await renderScreen(ReportsPage, {
    routes: { 'GET I/reports/revenue': { rows, total: 100_000 } },
  });
  await fireEvent.press(screen.getByRole('radio', { name: 'By batch' }));
  expect(await screen.findByText('No batch')).toBeOnTheScreen();
});
