import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { PLACEHOLDERS, STAGES, WORDING_KEYS } from '@fees/core/reminders/wording';
import { placeholdersIn, stringsIn } from './fields';

const ENGLISH_KEYS = STAGES.map((stage) => `${stage}.en`);
const TEMPLATE_KEYS = [...WORDING_KEYS, 'code'];
const FIELD_PLACEHOLDERS = [
  ...['to', 'toDigits', 'body', 'messageId', 'templateId', 'language', 'reportUrl'],
  ...['code', 'name', 'value'],
  ...PLACEHOLDERS,
];

function onlyPlaceholders(allowed: string[]): (value: unknown, context: z.RefinementCtx) => void {
  return (value, context) => {
    for (const name of stringsIn(value).flatMap(placeholdersIn)) {
      if (!allowed.includes(name)) context.addIssue(`{${name}} is not a placeholder here`);
    }
  };
}

const address = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .superRefine(onlyPlaceholders([]));

const fields = z
  .record(z.string(), z.json())
  .superRefine(onlyPlaceholders(FIELD_PLACEHOLDERS))
  // A quotation mark in a student's name would break out of JSON that is written inside a string.
  .refine(
    (value) => !stringsIn(value).some((text) => /^\s*[[{]+\s*".*\{\w+\}/s.test(text)),
    'write JSON inside a field as an object or a list, not as a string',
  );

const headers = z
  .record(
    z.string().regex(/^[\w-]+$/),
    z.string().regex(/^[ -~]*$/, 'must be one line of Latin text'),
  )
  .superRefine(onlyPlaceholders(['messageId']));

const templates = z
  .partialRecord(
    z.enum(TEMPLATE_KEYS),
    z.strictObject({ id: z.string().min(1), wording: z.string().min(1) }),
  )
  .superRefine((all, context) => {
    const wordingOfId = new Map<string, string>();
    for (const [key, template] of Object.entries(all)) {
      if (!template) continue;
      const refuse = (message: string): void =>
        context.addIssue({ code: 'custom', path: [key], message });
      const used = placeholdersIn(template.wording);
      const allowed: readonly string[] = key === 'code' ? ['code'] : PLACEHOLDERS;
      for (const name of used)
        if (!allowed.includes(name)) refuse(`{${name}} is not a placeholder here`);
      if (key === 'code' && !used.includes('code')) refuse('must hold {code}');
      if ((wordingOfId.get(template.id) ?? template.wording) !== template.wording)
        refuse('shares its id with a template of other wording');
      wordingOfId.set(template.id, template.wording);
    }
    const missing = ENGLISH_KEYS.filter((key) => !all[key]);
    if (missing.length > 0 && Object.keys(all).some((key) => key !== 'code'))
      context.addIssue(`also needs ${missing.join(' and ')}`);
  });

const words = z.array(z.coerce.string().toLowerCase());

const report = z.strictObject({
  list: z.string().optional(),
  id: z.string().default('id'),
  messageId: z.string().optional(),
  status: z.string().default('status'),
  error: z.string().default('error'),
  delivered: words.default(['delivered', 'read']),
  failed: words.default(['failed', 'undelivered', 'rejected', 'expired']),
  echo: z.string().optional(),
});

const channel = z
  .strictObject({
    url: address,
    method: z.enum(['GET', 'POST', 'PUT']).default('POST'),
    headers: headers.default({}),
    query: fields.default({}),
    form: fields.optional(),
    json: fields.optional(),
    nonLatin: fields.default({}),
    templates: templates.default({}),
    answer: z
      .strictObject({
        id: z.string().optional(),
        error: z.string().optional(),
        contains: z.string().optional(),
      })
      .default({}),
    report: report.prefault({}),
    timeoutSeconds: z.number().positive().max(60).default(15),
  })
  .refine(({ form, json }) => !(form && json), 'give form or json, not both')
  .refine(
    ({ method, form, json }) => method !== 'GET' || !(form ?? json),
    'a GET request has no form or json: use query',
  )
  .refine(
    ({ query, form, json }) => /\{to(Digits)?\}/.test(stringsIn([query, form, json]).join()),
    'no field holds {to} or {toDigits}',
  );

const gatewayFile = z
  .strictObject({
    concurrency: z.int().min(1).max(200).default(32),
    reports: z
      .strictObject({
        serverUrl: address,
        secret: z.string().regex(/^[\w-]{32,64}$/, 'must be 32 to 64 random letters and digits'),
      })
      .optional(),
    sms: channel.optional(),
    whatsapp: channel.optional(),
  })
  .refine(({ sms, whatsapp }) => sms ?? whatsapp, 'describe sms, whatsapp or both')
  .refine(({ reports, ...rest }) => reports ?? !stringsIn(rest).join().includes('{reportUrl}'), {
    path: ['reports'],
    error: 'is needed for {reportUrl}',
  });

export type GatewaySettings = z.output<typeof gatewayFile>;
export type ChannelSettings = z.output<typeof channel>;

export function checkGatewaySettings(given: unknown): GatewaySettings {
  const result = gatewayFile.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  throw new Error(`An entry of GATEWAY_FILE is wrong. ${problems.join('; ')}`);
}

export function readGatewayFile(path: string): GatewaySettings {
  let given: unknown;
  try {
    given = JSON.parse(readFileSync(path, 'utf8').replace(/^\uFEFF/, ''));
  } catch (cause) {
    if (!(cause instanceof SyntaxError)) throw new Error('Cannot read GATEWAY_FILE.', { cause });
    // The parser's own message quotes the file, which holds passwords.
    const place = /at position \d+/.exec(cause.message);
    throw new Error(`GATEWAY_FILE is not valid JSON${place ? ` ${place[0]}` : ''}.`);
  }
  return checkGatewaySettings(given);
}
