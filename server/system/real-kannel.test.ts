import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createOwner } from '../../scripts/api-client';
import { freePort } from '../../scripts/free-port';
import { ROOT } from '../../scripts/shell.js';
import { startKannel } from './support/kannel';
import { eventually, Site } from './support/site';

const [ENGLISH, HINDI, REFUSED] = ['+919876543210', '+919811111111', '+919991234567'];

test("with the manual's settings, English and Hindi texts pass through Kannel and are delivered", async () => {
  const site = new Site();
  const kannel = await startKannel(site.folder);
  const PORT = String(await freePort());
  const manual = readFileSync(join(ROOT, 'docs/gateway.md'), 'utf8');
  const settings = JSON.parse(/## Kannel\s+```json([^`]+)```/.exec(manual)[1]);
  settings.reports = {
    serverUrl: `http://127.0.0.1:${PORT}`,
    secret: 'a-secret-for-this-test-only-0123456789',
  };
  settings.sms.url = kannel.url;
  const GATEWAY_FILE = join(site.folder, 'gateway.json');
  writeFileSync(GATEWAY_FILE, JSON.stringify(settings));
  const server = await site.serve({ PORT, GATEWAY_FILE });

  const owner = await createOwner(server.url, { reminderChannel: 'sms' });
  const plan = await owner.addPlan();
  await owner.addStudent(plan.id, { name: 'Asha & Co 100%', payerPhone: ENGLISH });
  await owner.addStudent(plan.id, { payerPhone: REFUSED });
  const student = await owner.addStudent(plan.id, { name: 'आशा वर्मा', payerPhone: HINDI });
  await owner.patch(`/students/${student.id}/reminder-choices`, { language: 'hi' });
  await site.setClock('2027-03-02 09:00');

  const rowFor = async (phone) =>
    (await owner.list('/reminders?past=true')).find(({ toPhone }) => toPhone === phone);
  for (const [phone, words] of [
    [ENGLISH, 'Rs 1,500 fees for Asha & Co 100%'],
    [HINDI, 'आशा वर्मा की मार्च 2027'],
  ]) {
    await eventually(() => rowFor(phone)).toMatchObject({
      status: 'delivered',
      attempts: 1,
      body: expect.stringContaining(words),
    });
    await eventually(() => kannel.receivedBy(phone)).toBe((await rowFor(phone)).body);
  }
  await eventually(() => rowFor(REFUSED)).toMatchObject({ error: expect.any(String) });
  expect(server.output()).not.toMatch(/change-me|a-secret-for/);
});
