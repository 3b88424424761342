import { screen } from '@testing-library/react-native';
import { press } from '../../testing/gestures';
import { page, renderScreen } from '../../testing/renderScreen';
import { BatchDetailPage } from '../batches/BatchDetailPage';
import { BatchesPage } from '../batches/BatchesPage';
import { BatchFormPage } from '../batches/BatchFormPage';
import { SubjectsPage } from '../batches/SubjectsPage';
import { StudentDetailPage } from './StudentDetailPage';
import { StudentFormPage } from './StudentFormPage';
import { StudentsPage } from './StudentsPage';

const student = {
  id: 's1',
  name: 'Asha Rao',
  payerName: 'Meena Rao',
  payerPhone: '+919876543210',
  phoneValid: true,
  payerEmail: null,
  notes: '',
  status: 'active',
  batchIds: ['b1'],
};
const batch = {
  id: 'b1',
  name: 'Class 10',
  schedule: '',
  subjectIds: [],
  subjectNames: [],
  defaultFeePlanId: null,
  archived: false,
  studentCount: 1,
};
const routes = {
  'GET I/students': page([{ ...student, balance: 150_000, feeStatus: 'pending' }]),
  'GET I/roster': page([student], { parts: [{ digest: 'all', size: 1 }] }),
  'GET I/students/:id': student,
  'GET I/students/:id/attendance': {
    percent: 75,
    tally: { present: 2, late: 1, absent: 1 },
    marks: [],
  },
  'GET I/batches': page([batch]),
  'GET I/subjects': page([{ id: 'm', name: 'Maths' }]),
  'GET I/fee-plans': page([]),
};

it.each([
  ['Students', StudentsPage, {}, '₹1,500'],
  ['Batches', BatchesPage, {}, 'Class 10'],
  ['A batch', BatchDetailPage, { batchId: 'b1' }, 'Asha Rao'],
  ['Subjects', SubjectsPage, {}, 'Maths'],
])('%s lists what the server has', async (_name, Screen, params, shown) => {
  await renderScreen(Screen, { params, routes });
  expect(await screen.findByText(shown)).toBeTruthy();
});

it.each([
  [StudentFormPage, 'Save student', "Enter the student's name."],
  [BatchFormPage, 'Save batch', "Enter the batch's name."],
])('an empty form names what is missing (%#)', async (Screen, save, problem) => {
  await renderScreen(Screen, { params: {}, routes });
  await press(save);
  expect(await screen.findByText(problem)).toBeTruthy();
});

it('shows staff without payments the attendance, and no money tab', async () => {
  await renderScreen(StudentDetailPage, {
    params: { studentId: 's1' },
    permissions: ['attendance'],
    routes,
  });
  expect(await screen.findByText(/75%/)).toBeTruthy();
  expect(screen.queryByText('Dues')).toBeNull();
});
