import { randomUUID } from 'node:crypto';
import { insertRows } from '../db/rows';
import { rupees } from './client';

export const TODAY = '2027-03-07';
/** Names that only the institutes made here hold. */
export const PRIVATE_WORDS = /Asha|Meena|Ravi|Kiran|Physics|Evening/;

async function addClasses(server, owner, studentId) {
  const { instituteId } = owner;
  const [subjectId, unusedSubject, batchId, unusedBatch, markId] = Array.from({ length: 5 }, () =>
    randomUUID(),
  );
  const { ownerId } = await owner.get('');
  const tables = {
    subjects: [
      { id: subjectId, name: 'Physics' },
      { id: unusedSubject, name: 'Applied Physics' },
    ],
    batches: [
      { id: batchId, name: 'Evening', schedule: '', defaultFeePlanId: null, archived: 0 },
      { id: unusedBatch, name: 'Late Evening', schedule: '', defaultFeePlanId: null, archived: 0 },
    ],
    batchSubjects: [{ batchId, subjectId }],
    batchStudents: [{ batchId, studentId }],
    attendance: [
      {
        id: markId,
        batchId,
        studentId,
        date: '2027-03-01',
        mark: 'present',
        recordedBy: ownerId,
        editedAt: server.services.clock.now(),
      },
    ],
    payers: [{ phone: '+919876543210', language: 'hi', channel: 'sms', optedOut: 0 }],
  };
  for (const [table, rows] of Object.entries(tables)) {
    await insertRows(
      server.db,
      table,
      rows.map((row) => ({ ...row, instituteId })),
    );
  }
  return { subjects: unusedSubject, batches: batchId, unusedBatch };
}

/**
 * An institute with a row in every table, at 08:00 on `TODAY`. `ids` names its records by the
 * word that comes before their id in a path.
 */
export async function fullInstitute(server) {
  const owner = await server.owner();
  const { id: feePlanId } = await owner.addPlan();
  const unusedPlan = await owner.addPlan({ name: 'Crash course' });
  const student = await owner.addStudent({ feePlanId, discount: rupees(100) });
  const inCredit = await owner.addStudent({ feePlanId, name: 'Ravi Rao' });
  const archived = await owner.addStudent({ feePlanId, name: 'Kiran Rao' });
  await owner.post(`/students/${archived.id}/archive`);
  const payment = await owner.pay(student, 500);
  await owner.pay(inCredit, 9000);
  const refund = await owner.post(`/students/${inCredit.id}/refunds`, {
    amount: rupees(200),
    refundedOn: owner.today,
    method: 'cash',
  });
  const charge = await owner.post(`/students/${student.id}/charges`, {
    label: 'Test series',
    amount: rupees(300),
    dueDate: '2027-03-20',
  });
  await owner.post(`/students/${student.id}/notes`, { text: 'Will bring ₹900 on Friday' });
  const invite = await owner.post('/invites', { contact: 'kiran@example.com', permissions: [] });

  server.gateway.failing = true;
  await server.moveTo(`${TODAY} 08:00`);
  server.gateway.failing = false;

  const firstOf = async (table, order) => {
    const rows = server.db.selectFrom(table).select('id').where('studentId', '=', student.id);
    return (await rows.orderBy(order).executeTakeFirstOrThrow()).id;
  };
  const waiting = await owner.addStudent({
    feePlanId,
    name: 'Ravi Das',
    payerPhone: '+919876500001',
  });
  const held = await owner.addStudent({
    feePlanId,
    name: 'Kiran Das',
    payerPhone: '+919876500002',
  });
  await server.db
    .updateTable('students')
    .set({ remindersHeld: 1 })
    .where('id', '=', held.id)
    .execute();
  const ready = await server.db
    .updateTable('reminders')
    .set({ status: 'ready' })
    .where('studentId', '=', waiting.id)
    .returning('id')
    .executeTakeFirstOrThrow();
  await owner.put('/reminder-settings/wording', { key: 'before.hi', wording: 'कृपया फ़ीस जमा करें।' });
  const alert = await server.db
    .selectFrom('alerts')
    .select('id')
    .where('instituteId', '=', owner.instituteId)
    .executeTakeFirst();
  const ids = {
    ready: ready.id,
    alerts: alert?.id,
    ...(await addClasses(server, owner, student.id)),
    'fee-plans': feePlanId,
    students: student.id,
    fees: await firstOf('fees', 'seq'),
    dues: await firstOf('dues', 'dueDate'),
    reminders: await firstOf('reminders', 'scheduledFor'),
    charges: charge.id,
    payments: payment.id,
    refunds: refund.id,
    team: invite.id,
    invites: invite.id,
    unusedPlan: unusedPlan.id,
    inCredit: inCredit.id,
    archived: archived.id,
  };
  return { owner, ids };
}
