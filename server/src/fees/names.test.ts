import { describe, expect, it } from 'vitest';
import { smsSize } from '@fees/core/reminders/segments';
import { rupees } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();

/** Maths is due on the 5th. */
async function twoSubjects(scienceDueDay: number, institute = {}) {
  const owner = await server.owner(institute);
  const maths = await owner.addPlan({ name: 'Maths' });
  const science = await owner.addPlan({
    name: 'Science',
    amount: rupees(1200),
    dueDay: scienceDueDay,
  });
  const batch = await owner.post('/batches', { name: 'Class 10 Maths' });
  const student = await owner.addStudent({ feePlanId: maths.id, batchIds: [batch.id] });
  await owner.post(`/students/${student.id}/fees`, {
    feePlanId: science.id,
    startDate: owner.today,
  });
  return { owner, student };
}

describe('a student with two fees', () => {
  it('is told which fee a text is about, in one SMS, once the other is paid', async () => {
    const { owner, student } = await twoSubjects(10, { reminderChannel: 'sms' });
    await owner.pay(student, 1500);
    await server.moveTo('2027-03-07 12:00');
    expect(server.gateway.sent).toHaveLength(1);
    const [{ body }] = server.gateway.sent;
    expect(body).toContain('1,200 fees for Asha Rao (March 2027 - Science) by 10 Mar');
    expect(smsSize(body)).toMatchObject({ segments: 1 });
  });

  it('gets one text that names no fee when both are owed, and a log row for each', async () => {
    const { owner } = await twoSubjects(5);
    await server.moveTo('2027-03-02 12:00');
    expect(server.gateway.sent).toMatchObject([
      { body: expect.stringContaining('₹2,700 fees for Asha Rao (March 2027) by 5 Mar') },
    ]);
    const log = await owner.all('/reminders?status=sent');
    expect(log.map(({ periodLabel }) => periodLabel).sort()).toEqual([
      'March 2027 · Class 10 Maths',
      'March 2027 · Science',
    ]);
  });

  it('has each late fee and waiver logged under its own fee', async () => {
    const { owner, student } = await twoSubjects(10);
    await server.moveTo('2027-03-12 12:00');
    const [maths, science] = (await owner.all('/dues?filter=overdue')).map(({ id }) => id);
    await owner.pay(student, 1500, { waiveLateFees: [maths] });
    await owner.post(`/dues/${science}/waive`);
    const log = await owner.all(`/students/${student.id}/activity`);
    expect(log.map(({ detail }) => detail).filter((detail) => detail.includes('March'))).toEqual([
      "Waived ₹1,300 of Asha Rao's due for March 2027 · Science.",
      "Waived the late fee of ₹100 on Asha Rao's March 2027 · Class 10 Maths fee.",
      "Added the late fee of ₹100 to Asha Rao's March 2027 · Science fee, which was not paid in time.",
      "Added the late fee of ₹100 to Asha Rao's March 2027 · Class 10 Maths fee, which was not paid in time.",
    ]);
  });
});
