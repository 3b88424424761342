import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer();
let owner, batch, student;
beforeEach(async () => {
  owner = await server.owner();
  batch = await owner.post('/batches', { name: 'Class 10' });
  student = await owner.addStudent();
});

const join = () => owner.post(`/batches/${batch.id}/students`, { studentIds: [student.id] });
const dueBatches = async () =>
  (
    await server.services.db
      .selectFrom('dues')
      .select('batchId')
      .where('studentId', '=', student.id)
      .orderBy('dueDate')
      .execute()
  ).map(({ batchId }) => batchId);
const mark = (value, editedAt, date = '2027-02-26') =>
  owner.call('PUT', `/batches/${batch.id}/attendance`, {
    date,
    marks: [
      { studentId: student.id, mark: value, editedAt },
      { studentId: 'deleted', mark: value },
    ],
  });

test('a subject in use stays, and the refusal names the batch', async () => {
  const { id } = await owner.post('/subjects', { name: 'Maths' });
  expect((await owner.call('POST', '/subjects', { name: ' maths' })).status).toBe(422);
  await owner.patch(`/batches/${batch.id}`, { subjectIds: [id] });
  expect((await owner.call('DELETE', `/subjects/${id}`)).body.error.message).toContain('Class 10');
  await owner.delete(`/batches/${batch.id}`);
  await owner.delete(`/subjects/${id}`);
  expect(await owner.all('/subjects')).toEqual([]);
});

test('a fee counts towards the batch joined, and what was billed there stays there', async () => {
  await join();
  await join();
  expect(await owner.all('/batches')).toMatchObject([{ studentCount: 1 }]);
  expect(new Set(await dueBatches())).toEqual(new Set([batch.id]));
  const next = await owner.post('/batches', { name: 'Class 11' });
  await owner.patch(`/students/${student.id}`, { batchIds: [next.id] });
  expect((await dueBatches())[0]).toBe(batch.id);
  expect(await owner.all(`/students?batchId=${next.id}`)).toHaveLength(1);
  expect((await owner.call('DELETE', `/batches/${batch.id}`)).status).toBe(409);
  expect(await owner.patch(`/batches/${batch.id}`, { archived: true })).toMatchObject({
    archived: true,
    studentCount: 0,
  });
});

test('the mark edited last wins, whichever arrives first', async () => {
  await mark('late', '2027-02-26T10:00:00Z');
  expect((await mark('absent', '2027-02-26T09:00:00Z')).body.marks).toEqual([
    { studentId: student.id, mark: 'late' },
  ]);
  await mark('absent', '2030-01-01T00:00:00Z');
  expect((await mark('present')).body.marks[0].mark).toBe('present');
});

test('late counts as attended, and the future cannot be marked', async () => {
  await mark('late', undefined, '2027-02-24');
  await mark('absent', undefined, '2027-02-25');
  await mark('present', undefined, owner.today);
  expect((await mark('present', undefined, '2027-03-02')).status).toBe(422);
  expect(await owner.get(`/students/${student.id}/attendance?month=2027-02`)).toMatchObject({
    percent: 67,
    marks: [{ mark: 'late' }, { mark: 'absent' }],
  });
});
