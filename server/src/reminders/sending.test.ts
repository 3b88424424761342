import { describe, expect, it, vi } from 'vitest';
import { smsSize } from '@fees/core/reminders/segments';
import { rupees } from '../testing/client';
import { ist, useTestServer } from '../testing/server';
import { recordDelivery } from './delivery';
import { senderJob } from './sender';

const server = useTestServer();

const sentTimes = () => server.gateway.sent.map(({ at }) => at);
const sentAmounts = () => server.gateway.sent.map(({ body }) => /₹[\d,]+/.exec(body)[0]);
const firstRow = async (owner) => (await owner.all('/reminders')).at(-1);

async function oneStudent(plan = {}, institute = {}) {
  const owner = await server.owner(institute);
  const { id: feePlanId } = await owner.addPlan(plan);
  return { owner, feePlanId, student: await owner.addStudent({ feePlanId }) };
}

describe('what goes out', () => {
  it('quotes what is left, before the date and in each follow-up', async () => {
    const { owner, student } = await oneStudent({ followUpOffsets: [3, 10] });
    await server.moveTo('2027-03-02 08:59');
    await owner.pay(student, 1000);
    await server.moveTo('2027-03-31 12:00');
    expect(sentTimes()).toEqual(['02', '08', '15'].map((day) => ist(`2027-03-${day} 09:00`)));
    expect(sentAmounts()).toEqual(['₹500', '₹600', '₹600']);
    expect(await firstRow(owner)).toMatchObject({
      status: 'sent',
      attempts: 1,
      body: server.gateway.sent[0].body,
    });
  });

  it('sends nothing once the due is paid, and queues again if the payment is deleted', async () => {
    const { owner, student } = await oneStudent({ reminderOffsets: [3, 0] });
    const payment = await owner.pay(student, 1500);
    await server.moveTo('2027-03-03 12:00');
    expect(sentTimes()).toEqual([]);
    expect(await firstRow(owner)).toMatchObject({ status: 'cancelled', reason: 'paid' });
    await owner.delete(`/payments/${payment.id}`);
    await server.moveTo('2027-03-06 12:00');
    expect(sentTimes()).toEqual([ist('2027-03-05 09:00')]);
  });

  it('sends siblings one text', async () => {
    const { owner, feePlanId } = await oneStudent();
    await owner.addStudent({
      feePlanId,
      name: 'Ravi Rao',
      payerPhone: '098765 43210',
      discount: rupees(300),
    });
    await server.moveTo('2027-03-02 09:00');
    expect(sentAmounts()).toEqual(['₹2,700']);
    expect(server.gateway.sent[0].body).toContain('Asha Rao, Ravi Rao');
  });

  it('adds older overdue dues', async () => {
    await oneStudent();
    await server.moveTo('2027-04-02 09:00');
    expect(sentAmounts()).toEqual(['₹1,500', '₹3,100']);
  });

  it('fits one SMS segment in English, and speaks Hindi to a payer who chose it', async () => {
    const institute = {
      reminderChannel: 'sms',
      senderName: 'Saraswati Coaching Classes',
      upiId: 'saraswati.classes@okbank',
    };
    const { owner, student } = await oneStudent(
      { reminderOffsets: [3, 0], followUpOffsets: [3, 10] },
      institute,
    );
    await server.moveTo('2027-03-08 10:00');
    await owner.patch(`/students/${student.id}/reminder-choices`, {
      language: 'hi',
      channel: 'whatsapp',
    });
    await server.moveTo('2027-03-15 10:00');
    const [hindi, ...english] = server.gateway.sent.toReversed();
    expect(english.map(({ body }) => smsSize(body).segments)).toEqual([1, 1, 1]);
    expect(english[2].body).toBe(
      'Saraswati Coaching Classes: Kindly pay Rs 1,500 fees for Asha Rao (March 2027) by 5 Mar.\nUPI: saraswati.classes@okbank\nThank you.',
    );
    expect(hindi).toMatchObject({
      channel: 'whatsapp',
      body: expect.stringContaining('मार्च 2027 की फ़ीस ₹1,600, 5 मार्च से'),
    });
  });

  it("uses the owner's wording, keeps a name as text, and refuses an unknown placeholder", async () => {
    const { owner, student } = await oneStudent();
    await owner.addStudent({
      feePlanId: student.feePlanId,
      name: '{upi} $&',
      payerPhone: '9811111111',
    });
    const refused = await owner.call('PUT', '/reminder-settings/wording', {
      key: 'before.en',
      wording: 'Pay {fee}',
    });
    expect(refused.body.error.fields.wording).toContain('{fee} is not a placeholder');
    await owner.put('/reminder-settings/wording', {
      key: 'before.en',
      wording: '{students} owes {amount}. Pay to {upi}.',
    });
    await server.moveTo('2027-03-02 09:00');
    expect(server.gateway.sent.map(({ body }) => body).sort()).toEqual([
      'Asha Rao owes ₹1,500.',
      '{upi} $& owes ₹1,500.',
    ]);
  });
});

describe('when it goes out', () => {
  it('after an outage waits for the morning, and sends only the latest', async () => {
    const { owner } = await oneStudent({ reminderOffsets: [3, 1, 0] });
    await server.moveTo('2027-03-04 22:30', { outage: true });
    await server.moveTo('2027-03-05 20:00');
    expect(sentTimes()).toEqual([ist('2027-03-05 09:00')]);
    expect(
      (await owner.all('/reminders?past=true')).map((row) => row.reason ?? row.status),
    ).toEqual(['sent', 'superseded', 'superseded']);
  });

  it('after an outage waits for the late fees, whichever job starts first', async () => {
    await oneStudent();
    server.world.clock.hold(ist('2027-03-07 10:00'));
    await senderJob.run(server.services, new AbortController().signal);
    await server.moveTo('2027-03-07 10:01');
    expect(sentAmounts()).toEqual(['₹1,600']);
  });

  it('moves with the hour', async () => {
    const { owner } = await oneStudent();
    await owner.patch('', { reminderHour: 18 });
    await server.moveTo('2027-03-03 00:00');
    expect(sentTimes()).toEqual([ist('2027-03-02 18:00')]);
  });

  it('holds everything while paused', async () => {
    const { owner } = await oneStudent();
    await owner.put('/reminder-settings/pause', { paused: true });
    await server.moveTo('2027-03-03 11:00');
    expect((await owner.call('POST', '/reminders/send-now', { filter: {} })).status).toBe(409);
    await owner.put('/reminder-settings/pause', { paused: false });
    await server.moveTo('2027-03-03 12:00');
    expect(sentTimes()).toEqual([ist('2027-03-03 11:00')]);
  });

  it('holds until a promised day, sends one then, and flags a broken promise', async () => {
    const { owner, student } = await oneStudent({ reminderOffsets: [3, 0], followUpOffsets: [3] });
    await owner.patch(`/students/${student.id}/reminder-choices`, { promisedOn: '2027-03-12' });
    await server.moveTo('2027-03-12 23:00');
    expect(sentTimes()).toEqual([ist('2027-03-12 09:00')]);
    expect(await owner.all('/reminders/needs-you')).toEqual([]);
    await server.moveTo('2027-03-13 08:00');
    expect(await owner.all('/reminders/needs-you')).toMatchObject([
      { reasons: ['broken_promise', 'unpaid'], balance: rupees(1600) },
    ]);
  });

  it('hands arrears to the owner in a break month, and sends no text unasked', async () => {
    const { owner, student } = await oneStudent({ followUpOffsets: [3, 10], breakMonths: [4] });
    await server.moveTo('2027-03-14 12:00');
    expect(await owner.all('/reminders/needs-you')).toEqual([]);
    await server.moveTo('2027-04-30 12:00');
    expect(sentTimes().at(-1)).toBe(ist('2027-03-15 09:00'));
    expect(await owner.all('/reminders/needs-you')).toMatchObject([
      { studentId: student.id, reasons: ['unpaid'], balance: rupees(1600) },
    ]);
  });

  it('sends nothing to a payer who opted out, or for a skipped reminder', async () => {
    const { owner, student, feePlanId } = await oneStudent();
    await owner.addStudent({ feePlanId, payerPhone: '9811111111' });
    await owner.patch(`/students/${student.id}/reminder-choices`, { optedOut: true });
    const [coming, ...others] = await owner.all('/reminders/coming');
    expect([coming.toPhone, coming.sendAt, others]).toEqual([
      '+919811111111',
      ist('2027-03-02 09:00'),
      [],
    ]);
    await owner.post('/reminders/skip', { reminderIds: coming.reminderIds });
    await server.moveTo('2027-03-05 12:00');
    expect(sentTimes()).toEqual([]);
  });

  it('sends now once a phone a day, at any hour, and says whom it skipped', async () => {
    const { owner, feePlanId } = await oneStudent({ reminderOffsets: [] });
    await owner.addStudent({ feePlanId, name: 'No Phone', payerPhone: '12345' });
    const sendNow = (more = {}) =>
      owner.post('/reminders/send-now', { filter: { filter: 'pending' }, ...more });
    expect(await sendNow({ preview: true })).toMatchObject({
      texts: 1,
      skipped: [{ studentName: 'No Phone', reason: 'invalid_phone' }],
    });
    await sendNow();
    await server.moveTo('2027-03-01 08:01');
    expect((await sendNow()).skipped.map(({ reason }) => reason).sort()).toEqual([
      'already_today',
      'invalid_phone',
    ]);
    await server.moveTo('2027-03-01 23:00');
    expect(sentTimes()).toEqual([ist('2027-03-01 08:00')]);
  });
});

describe('when it cannot go', () => {
  it('tries four times, fails, alerts the owner, and goes on Retry', async () => {
    const { owner } = await oneStudent();
    server.gateway.failing = true;
    const attempts = [];
    for (const time of ['09:00', '09:01', '09:05', '09:06', '09:35', '09:36', '22:00']) {
      await server.moveTo(`2027-03-02 ${time}`);
      attempts.push((await firstRow(owner)).attempts);
    }
    expect(attempts).toEqual([1, 2, 2, 3, 3, 4, 4]);
    const [needy] = await owner.all('/reminders/needs-you');
    expect(needy).toMatchObject({
      reasons: ['failed'],
      error: 'The stand-in gateway is set to fail.',
    });
    expect((await owner.all('/alerts')).map(({ title }) => title)).toEqual([
      'Reminders failed',
      'Daily summary',
    ]);
    server.gateway.failing = false;
    expect(await owner.post(`/reminders/${needy.failedReminderIds[0]}/retry`)).toMatchObject({
      status: 'queued',
    });
    await server.moveTo('2027-03-02 22:01');
    expect(sentTimes()).toEqual([ist('2027-03-02 22:00')]);
  });

  it('stops retrying when the due is paid in between', async () => {
    const { owner, student } = await oneStudent();
    server.gateway.failing = true;
    await server.moveTo('2027-03-02 09:02');
    await owner.pay(student, 1500);
    server.gateway.failing = false;
    await server.moveTo('2027-03-02 12:00');
    expect(sentTimes()).toEqual([]);
  });

  it('never resends by itself when the outcome is unknown', async () => {
    const { owner } = await oneStudent();
    vi.spyOn(server.gateway, 'send').mockResolvedValueOnce({
      error: 'No answer.',
      outcomeUnknown: true,
    });
    await server.moveTo('2027-03-04 12:00');
    expect(await firstRow(owner)).toMatchObject({
      status: 'failed',
      attempts: 1,
      error: 'No answer.',
    });
    expect(await owner.post('/reminders/retry-all')).toEqual({ count: 1 });
  });

  it('blocks an invalid phone', async () => {
    const owner = await server.owner();
    await owner.addStudent({ payerPhone: '98765' });
    await server.moveTo('2027-03-02 10:00');
    expect(await firstRow(owner)).toMatchObject({ status: 'blocked', reason: 'invalid_phone' });
    expect(await owner.all('/reminders/needs-you')).toMatchObject([{ reasons: ['invalid_phone'] }]);
  });

  it('waits for a tap without approval, and drops a paid due from that list at once', async () => {
    const { owner, student, feePlanId } = await oneStudent();
    await owner.addStudent({ feePlanId, payerPhone: '9811111111' });
    await server.db.updateTable('institutes').set({ gatewayApproved: 0 }).execute();
    await server.moveTo('2027-03-02 10:00');
    const [other, payer] = await owner.all('/reminders/ready');
    await owner.pay(student, 1500);
    expect((await owner.get('/reminders/ready')).count).toBe(1);
    expect(
      (await owner.call('POST', '/reminders/open', { reminderIds: payer.reminderIds })).status,
    ).toBe(409);
    expect(
      await owner.post('/reminders/open', { reminderIds: other.reminderIds, channel: 'sms' }),
    ).toMatchObject({ body: expect.stringContaining('Rs 1,500') });
    expect(await owner.get('/reminders/result')).toMatchObject({ textsSent: 0, textsOpened: 1 });
    await owner.post('/reminders/put-back', { reminderIds: other.reminderIds });
    expect(await owner.get('/reminders/summary')).toMatchObject({
      ready: 1,
      automaticChannels: [],
    });
    expect(sentTimes()).toEqual([]);
  });

  it("puts off texts past the day's limit until the next day", async () => {
    const { owner, feePlanId } = await oneStudent();
    await owner.addStudent({ feePlanId, payerPhone: '9811111111' });
    const used = { textsOn: '2027-03-02', textsCount: server.services.config.TEXTS_PER_DAY - 1 };
    await server.db.updateTable('institutes').set(used).execute();
    await server.moveTo('2027-03-03 12:00');
    expect(sentTimes()).toEqual([ist('2027-03-02 09:00'), ist('2027-03-03 09:00')]);
  });
});

describe('afterwards', () => {
  it('takes reports early, twice and out of order, and never moves back from delivered', async () => {
    const { owner } = await oneStudent();
    await recordDelivery(server.services, { providerId: 'stand-in-1' }, 'delivered');
    await server.moveTo('2027-03-02 09:00');
    expect((await firstRow(owner)).status).toBe('delivered');
    await recordDelivery(server.services, { providerId: 'stand-in-1' }, 'failed');
    await recordDelivery(server.services, { providerId: 'stand-in-1' }, 'delivered');
    expect(await firstRow(owner)).toMatchObject({ status: 'delivered', error: null });
  });

  it('counts what was paid within three days of a text', async () => {
    const { owner, student, feePlanId } = await oneStudent();
    const slow = await owner.addStudent({ feePlanId, payerPhone: '9811111111' });
    await server.moveTo('2027-03-05 18:00');
    await owner.pay(student, 1500);
    await server.moveTo('2027-03-06 10:00');
    await owner.pay(slow, 1600);
    expect(await owner.get('/reminders/result')).toMatchObject({
      textsSent: 2,
      duesReminded: 2,
      duesPaid: 1,
      amountPaid: rupees(1500),
    });
  });

  it("sends a test to the owner's own phone", async () => {
    const { owner } = await oneStudent();
    const { user } = await owner.get('/api/me');
    await owner.post('/reminder-settings/test', {
      key: 'today.en',
      channel: 'sms',
      phone: '9811111111',
    });
    expect(server.gateway.sent).toMatchObject([
      { toPhone: user.phone, body: expect.stringContaining('Sample Student') },
    ]);
  });
});
