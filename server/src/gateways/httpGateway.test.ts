import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { listeningGateway } from '../testing/listeningGateway';
import { gatewayCodes } from './connect';
import { HttpGateway } from './httpGateway';
import { checkGatewaySettings, readGatewayFile } from './settings';

const PHONE = '+919876543210';
const AWKWARD = 'D"Souza & sons \\ 100% + {to} $& #1=?\nआशा';
const FIELDS = { to: '{to}', text: '{body}' };
const templates = (wording) =>
  Object.fromEntries(
    ['before', 'today', 'overdue'].map((stage) => [`${stage}.en`, { id: stage, wording }]),
  );

const gatewayOf = (sms) => new HttpGateway(checkGatewaySettings({ sms }));
const send = (sms, body = 'Hello', details = {}) =>
  gatewayOf(sms).send('sms', PHONE, body, {
    messageId: 'm1',
    templateId: '',
    variables: {},
    ...details,
  });
const answering = (status, text) =>
  listeningGateway((response) => response.writeHead(status).end(text));

describe('the request', () => {
  test.each([
    ['query', (seen) => seen.query],
    ['form', (seen) => Object.fromEntries(new URLSearchParams(seen.body))],
    ['json', (seen) => JSON.parse(seen.body)],
  ])('keeps a name as text in %s fields', async (kind, read) => {
    const { url, seen } = await listeningGateway();
    expect(await send({ url, [kind]: FIELDS }, AWKWARD)).toEqual({ providerId: 'm1' });
    expect(read(seen[0])).toEqual({ to: PHONE, text: AWKWARD });
  });

  test('adds the non-Latin fields only when the text needs them', async () => {
    const { url, seen } = await listeningGateway();
    const sms = { url, method: 'GET', query: FIELDS, nonLatin: { coding: 2 } };
    await send(sms, 'Rs 1,500 to pay@bank_x');
    await send(sms, 'नमस्ते');
    expect(seen.map(({ query }) => query.coding)).toEqual([undefined, '2']);
  });

  test("lists a template's variables in the order of its wording, also inside a form", async () => {
    const { url, seen } = await listeningGateway();
    const form = { to: '{toDigits}', id: '{templateId}', list: { forEachVariable: '{value}' } };
    await send({ url, form, templates: templates('{amount} for {students} to {upi}') }, 'x', {
      templateId: 'today',
      variables: { students: AWKWARD, payer: 'Sunil', amount: 'Rs 500', upi: '' },
    });
    const sent = Object.fromEntries(new URLSearchParams(seen[0].body));
    expect(sent).toMatchObject({ to: '919876543210', id: 'today' });
    expect(JSON.parse(sent.list)).toEqual(['Rs 500', AWKWARD, '-']);
  });
});

describe('the answer', () => {
  const answer = { id: 'messages.0.id', error: 'error.message' };
  const refused = (reason) => ({ error: `The gateway refused it: ${reason}` });
  const unknown = { error: expect.any(String), outcomeUnknown: true };

  test.each([
    [200, '{"messages":[{"id":"abc"}]}', { providerId: 'abc' }],
    [200, '{"error":{"message":"No credit"}}', refused('No credit')],
    [400, '{"error":{"message":"Bad number"}}', refused('Bad number')],
    [503, '<html>Busy</html>', refused('HTTP 503')],
    [302, '', refused('HTTP 302')],
    [200, '{}', unknown],
    [504, '', unknown],
  ])('%i %s', async (status, text, result) => {
    const { url } = await answering(status, text);
    expect(await send({ url, json: FIELDS, answer })).toEqual(result);
  });

  test('a 200 without the word of acceptance is a refusal', async () => {
    const { url } = await answering(200, 'Invalid sender');
    expect(await send({ url, json: FIELDS, answer: { contains: 'success' } })).toEqual(
      refused('Invalid sender'),
    );
  });

  test('a connection that never opened can be tried again', async () => {
    const { url, close } = await listeningGateway();
    close();
    expect(await send({ url, json: FIELDS })).toEqual({
      error: 'The gateway could not be reached (ECONNREFUSED).',
    });
  });

  test.each([
    ['hangs', () => undefined],
    ['hangs halfway through its answer', (response) => response.write('{')],
    ['drops the connection', (response) => response.destroy()],
  ])('the outcome is unknown when the gateway %s', async (_what, behave) => {
    const { url } = await listeningGateway(behave);
    expect(await send({ url, json: FIELDS, timeoutSeconds: 0.5 })).toEqual(unknown);
  });

  test('secrets that the gateway echoes are taken out', async () => {
    const { url } = await listeningGateway((response, seen) =>
      response.writeHead(401).end(`Denied ${seen.url} ${seen.headers.authorization.slice(7)}`),
    );
    const { error } = await send({
      url: `${url}?key=first-hush`,
      headers: { Authorization: 'Bearer second-hush' },
      query: { password: 'third hush&/', to: '{to}' },
    });
    expect(error).toContain('Denied');
    expect(error).not.toMatch(/hush/);
  });
});

describe('sign-in codes', () => {
  test('go out in the registered wording, on a channel that carries nothing else', async () => {
    const { url, seen } = await listeningGateway();
    const code = { id: '77', wording: 'Code {code}' };
    const gateway = gatewayOf({
      url,
      json: { ...FIELDS, id: '{templateId}' },
      templates: { code },
    });
    await gatewayCodes(gateway, console).deliver(PHONE, '424242');
    expect(JSON.parse(seen[0].body)).toEqual({ to: PHONE, text: 'Code 424242', id: '77' });
    expect(gateway.supports('sms')).toBe(false);
  });

  test('a refusal is told to the user, and the code stays out of the log', async () => {
    const { url } = await listeningGateway((response, seen) =>
      response.writeHead(400).end(seen.query.text),
    );
    const log = { warn: vi.fn() };
    const codes = gatewayCodes(gatewayOf({ url, query: FIELDS }), log);
    await expect(codes.deliver(PHONE, '424242')).rejects.toMatchObject({ status: 503 });
    expect(log.warn.mock.calls).toEqual([[expect.not.stringContaining('424242')]]);
  });
});

describe('the settings file', () => {
  const url = 'http://127.0.0.1/send';

  test.each([
    [{ url: 'ftp://x', json: FIELDS }, 'sms.url'],
    [{ url, json: FIELDS, timeout: 3 }, '"timeout"'],
    [{ url, json: { ...FIELDS, x: '{phone}' } }, 'sms.json: {phone} is not a placeholder'],
    [{ url, json: FIELDS, headers: { x: '{payer}' } }, 'sms.headers: {payer}'],
    [{ url, json: { text: '{body}' } }, 'no field holds {to}'],
    [{ url, method: 'GET', form: FIELDS }, 'use query'],
    [{ url, form: { ...FIELDS, x: '{"1":"{payer}"}' } }, 'not as a string'],
    [{ url, json: { ...FIELDS, x: '{reportUrl}' } }, 'reports: is needed'],
    [{ url, json: FIELDS, templates: templates('{fee}') }, 'sms.templates.before.en: {fee}'],
    [{ url, json: FIELDS, templates: { 'today.en': { id: '1', wording: 'x' } } }, 'before.en and'],
  ])('names a bad entry: %j', (sms, named) => {
    expect(() => checkGatewaySettings({ sms })).toThrow(named);
  });

  test('broken JSON is refused without being quoted', () => {
    const folder = mkdtempSync(join(tmpdir(), 'gateway-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const file = join(folder, 'gateway.json');
    writeFileSync(file, '{"password": hush}');
    expect(() => readGatewayFile(file)).toThrow(/^GATEWAY_FILE is not valid JSON[ \w]*\.$/);
  });

  test("the manual's examples are accepted", () => {
    const page = readFileSync(join(import.meta.dirname, '../../../docs/gateway.md'), 'utf8');
    const examples = [...page.matchAll(/```json\n(.*?)```/gs)].map(([, json]) => JSON.parse(json));
    const reports = { serverUrl: url, secret: 'x'.repeat(32) };
    expect(examples.map((one) => checkGatewaySettings({ ...one, reports }))).toHaveLength(3);
  });
});
