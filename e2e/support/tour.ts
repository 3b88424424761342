import { ApiClient, type Owner } from '../../scripts/api-client';
import type { Demo } from './demo';

/** The records that addresses point at: `/students/:studentId` is filled in from here. */
export type Ids = Record<string, string>;

export const addressOf = (path: string, ids: Ids) =>
  path.replace(/:(\w+)/g, (_, name) => ids[name] ?? 'unknown');

/** One of each record, with nothing in it. */
export async function bareRecords(owner: Owner): Promise<Ids> {
  const [plan, unused] = [await owner.addPlan(), await owner.addPlan({ name: 'Science' })];
  const batch = await owner.post('/batches', { name: 'Class 10' });
  const later = { payerName: '', payerPhone: '', startDate: '2027-09-01' };
  const student = await owner.addStudent(plan.id, later);
  return { planId: unused.id, batchId: batch.id, studentId: student.id };
}

/** An institute on 20 April, with long names, large sums and something in every list. */
export async function busyRecords(owner: Owner, demo: Demo): Promise<Ids> {
  const plan = await owner.addPlan({ name: 'Maths', followUpOffsets: [3, 10] });
  const course = await owner.addPlan({
    name: 'JEE Advanced two-year classroom programme',
    amount: 12_500_000,
  });
  const subject = await owner.post('/subjects', { name: 'Physics and Physical Chemistry' });
  const batch = await owner.post('/batches', {
    name: 'Class 12 JEE Advanced, weekday evenings',
    schedule: 'Mon, Wed and Fri from 5 pm to 7:30 pm',
    subjectIds: [subject.id],
    defaultFeePlanId: course.id,
  });
  const batchIds = [batch.id];
  const student = await owner.addStudent(plan.id, {
    name: 'Venkatanarasimha Subramaniam',
    openingBalance: 240_000,
    batchIds,
  });
  const ofStudent = `/students/${student.id}`;
  await owner.post(`${ofStudent}/fees`, { feePlanId: course.id, startDate: '2027-03-01' });
  await owner.addStudent(plan.id, { batchIds });
  await owner.addStudent(course.id, { name: 'Zoya Khan', payerPhone: '12345', batchIds });
  const ahead = await owner.addStudent(plan.id, { name: 'Ravi Nair', payerPhone: '9811111111' });
  await owner.post(`${ofStudent}/notes`, { text: 'Her father will pay after the harvest.' });
  await owner.put(`/batches/${batch.id}/attendance`, {
    date: '2027-03-01',
    marks: [{ studentId: student.id, mark: 'late' }],
  });
  await owner.post('/invites', { contact: 'a.teacher@example.com', permissions: ['attendance'] });
  await new ApiClient(demo.url, owner.token).post('/api/feedback', {
    text: 'Can receipts carry our logo?',
  });
  await demo.moveClock('2027-04-20 10:00');
  await owner.pay(ahead.id, 900_000, '2027-04-02', { method: 'upi' });
  const payment = await owner.pay(student.id, 10_000_000, '2027-04-20', {
    reference: '604512338871',
  });
  const dues = await owner.list(`${ofStudent}/dues`);
  const [fee] = await owner.list(`/students/${ahead.id}/fees`);
  await owner.post(`/fees/${fee!.id}/pause`, { fromMonth: '2027-07', toMonth: '2027-08' });
  return {
    planId: course.id,
    batchId: batch.id,
    studentId: student.id,
    aheadId: ahead.id,
    paymentId: payment.id,
    dueId: dues.find(({ status }) => status === 'overdue')!.id,
  };
}
