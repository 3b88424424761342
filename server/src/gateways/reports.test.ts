import { afterEach, expect, test } from 'vitest';
import { listeningGateway } from '../testing/listeningGateway';
import { useTestServer } from '../testing/server';
import { HttpGateway } from './httpGateway';
import { checkGatewaySettings } from './settings';

const server = useTestServer();
const SECRET = 'a-secret-for-this-test-only-0123456789';

afterEach(() => {
  server.services.gateway = server.gateway;
});

async function useGateway(answer, more = {}) {
  const { url, seen } = await listeningGateway(answer);
  const sms = { url, json: { to: '{to}', text: '{body}', report: '{reportUrl}' }, ...more };
  server.services.gateway = new HttpGateway(
    checkGatewaySettings({ reports: { serverUrl: 'http://127.0.0.1', secret: SECRET }, sms }),
  );
  return seen;
}

async function institute(payerPhone = '+919876543210') {
  const owner = await server.owner({ reminderChannel: 'sms' });
  await owner.addStudent({ payerPhone });
  return { owner, reminder: async () => (await owner.all('/reminders')).at(-1) };
}

test("a report counts only at its text's signed address, by GET or POST, and delivery is final", async () => {
  const seen = await useGateway(undefined);
  const { reminder } = await institute();
  await server.moveTo('2027-03-02 09:00');
  const path = new URL(JSON.parse(seen[0].body).report).pathname;

  const otherText = path.replace(/[^/]+(?=\/[^/]+$)/, Buffer.from('another').toString('base64url'));
  for (const forged of [`${path}x`, otherText, '/api/delivery-reports/sms/guess']) {
    expect((await server.stranger.call('GET', `${forged}?status=delivered`)).status).toBe(404);
  }
  expect((await reminder()).status).toBe('sent');

  await server.stranger.post(path, { status: 'failed', error: 'Phone off' });
  expect(await reminder()).toMatchObject({ status: 'failed', error: 'Phone off' });
  for (const status of ['delivered', 'failed', 'delivered'])
    await server.stranger.get(`${path}?status=${status}`);
  expect(await reminder()).toMatchObject({ status: 'delivered', error: null });
});

test("a report by the gateway's own id is taken at the secret address, as a form", async () => {
  await useGateway(undefined);
  const { reminder } = await institute();
  await server.moveTo('2027-03-02 09:00');
  const form = `id=${(await reminder()).providerId}&status=DELIVERED`;
  await server.stranger.call('POST', `/api/delivery-reports/sms/${SECRET}`, form, {
    'content-type': 'application/x-www-form-urlencoded',
  });
  expect((await reminder()).status).toBe('delivered');
});

test('a hung send holds up neither requests nor another institute, and is not repeated', async () => {
  const HUNG = '+919811111111';
  const hanging = [];
  const seen = await useGateway((response, { body }) =>
    JSON.parse(body).to === HUNG ? hanging.push(response) : response.end('OK'),
  );
  const [stuck, other] = [await institute(HUNG), await institute()];
  const moved = server.moveTo('2027-03-02 12:00');
  const statusOf = async ({ owner }) => (await owner.all('/reminders?past=true'))[0]?.status;
  await expect
    .poll(async () => [hanging.length, await statusOf(other)], { timeout: 30_000 })
    .toEqual([1, 'sent']);
  expect(await statusOf(stuck)).toBe('sending');
  hanging[0].destroy();
  await moved;
  expect(await stuck.reminder()).toMatchObject({ status: 'failed', attempts: 1 });
  expect(seen).toHaveLength(2);
});
