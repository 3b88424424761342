import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer();

// PostgreSQL's settings are changed on a cluster of its own, in the system tests.
test.runIf(!process.env.TEST_DATABASE_URL).each([
  ['max_page_count = 1', 'max_page_count = 1000000', 'database_full'],
  ['query_only = on', 'query_only = off', 'database_read_only'],
])('with %s a payment is refused clearly, and goes in later', async (fault, cure, code) => {
  const owner = await server.owner();
  const student = await owner.addStudent();
  const pragma = (setting) => sql.raw(`pragma ${setting}`).execute(server.db);
  const payment = { studentId: student.id, amount: 100, paidOn: owner.today, method: 'cash' };
  server.services.log.level = 'silent';
  await pragma(fault);
  onTestFinished(() => pragma(cure));

  let saved = -1;
  let answer;
  do answer = await owner.call('PUT', `/payments/p${++saved}`, payment);
  while (answer.status < 300 && saved < 500);
  expect(answer).toMatchObject({ status: 503, body: { error: { code } } });
  expect((await owner.dues(student))[0].paidAmount).toBe(saved * 100);

  await pragma(cure);
  await owner.put(`/payments/p${saved}`, payment);
  expect((await owner.dues(student))[0].paidAmount).toBe(saved * 100 + 100);
});
