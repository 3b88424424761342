import { attempt, isError, mapValues, merge, uniq } from 'lodash-es';
import { smsSize } from '@fees/core/reminders/segments';
import type { Channel } from '@fees/core/api/institutes';
import { exchange, type Exchange, type Outgoing } from './exchange';
import { fillText, fillTree, placeholdersIn, textAt, type Values } from './fields';
import type { Gateway, RegisteredTemplate, SendResult, TextDetails } from './gateway';
import { safeReason, secretsOf } from './secrets';
import type { ChannelSettings, GatewaySettings } from './settings';
import { REPORTS_PATH, signMessage } from './signature';

/** A proxy gives these when the gateway behind it went silent, perhaps after taking the text. */
const LOST_BEHIND_PROXY = [502, 504];

function encodeFields(fields: unknown): URLSearchParams {
  return new URLSearchParams(
    Object.entries(fields ?? {}).map(([name, value]): [string, string] => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
}

function buildRequest(settings: ChannelSettings, values: Values, variables: string[]): Outgoing {
  const { method, query, form, json, nonLatin } = settings;
  const main = json ?? form ?? query;
  const extra = smsSize(values.body ?? '').unicode ? nonLatin : {};
  const fill = (fields: object): unknown =>
    fillTree(fields === main ? merge({}, fields, extra) : fields, values, variables);

  const url = new URL(settings.url);
  for (const [name, value] of encodeFields(fill(query))) url.searchParams.set(name, value);
  const headers = mapValues(settings.headers, (value) => fillText(value, values));
  if (main === query) return { url, method, headers };
  const [type, body] = json
    ? ['application/json', JSON.stringify(fill(main))]
    : ['application/x-www-form-urlencoded', encodeFields(fill(main)).toString()];
  return { url, method, headers: { 'content-type': type, ...headers }, body };
}

function readResult(
  result: Exchange,
  { answer }: ChannelSettings,
  messageId: string,
  secrets: string[],
): SendResult {
  if ('fault' in result) {
    const cause = result.timedOut ? 'timed out' : result.fault;
    return result.connected
      ? { error: `The gateway gave no answer (${cause}).`, outcomeUnknown: true }
      : { error: `The gateway could not be reached (${cause}).` };
  }
  const { status, text } = result;
  if (LOST_BEHIND_PROXY.includes(status))
    return { error: `The gateway gave no answer (HTTP ${status}).`, outcomeUnknown: true };

  const parsed: unknown = attempt(JSON.parse, text);
  const data = isError(parsed) ? undefined : parsed;
  const providerId = textAt(data, answer.id);
  const complaint = textAt(data, answer.error);
  if (status >= 200 && status < 300 && text.includes(answer.contains ?? '')) {
    if (providerId) return { providerId };
    if (!complaint) {
      return answer.id
        ? { error: 'The gateway answered without a message id.', outcomeUnknown: true }
        : { providerId: messageId };
    }
  }
  const plainText = data === undefined && !text.includes('<') ? text : '';
  const reason = safeReason(complaint ?? plainText, secrets) || `HTTP ${status}`;
  return { error: `The gateway refused it: ${reason}` };
}

/** Any gateway that takes a text in one HTTP request, as the operator describes it. */
export class HttpGateway implements Gateway {
  readonly concurrency: number;

  constructor(readonly settings: GatewaySettings) {
    this.concurrency = settings.concurrency;
  }

  supports(channel: Channel): boolean {
    return this.carries(channel, 'before.en');
  }

  /** A channel with templates carries nothing but those. */
  carries(channel: Channel, key: string): boolean {
    const templates = this.settings[channel]?.templates;
    return !!templates && (key in templates || Object.keys(templates).length === 0);
  }

  registeredTemplate(channel: Channel, key: string): RegisteredTemplate | undefined {
    const templates = this.settings[channel]?.templates;
    return templates?.[key] ?? templates?.[key.replace('.hi', '.en')];
  }

  async send(
    channel: Channel,
    toPhone: string,
    body: string,
    { messageId, templateId, variables }: TextDetails,
  ): Promise<SendResult> {
    const settings = this.settings[channel];
    if (!settings) return { error: 'No gateway is set up for this channel.' };
    const [key = '', template] =
      Object.entries(settings.templates).find(([, entry]) => entry?.id === templateId) ?? [];
    const { reports } = this.settings;
    const signature = reports && signMessage(reports.secret, messageId);
    // No percent escapes in the address, which Kannel would read as its own placeholders.
    const message = Buffer.from(messageId).toString('base64url');
    const values = {
      ...variables,
      to: toPhone,
      toDigits: toPhone.replace(/\D/g, ''),
      body,
      messageId,
      templateId,
      language: key.endsWith('.hi') ? 'hi' : 'en',
      reportUrl: reports
        ? `${reports.serverUrl.replace(/\/$/, '')}${REPORTS_PATH}/${channel}/${message}/${signature}`
        : '',
    };
    const request = buildRequest(settings, values, placeholdersIn(template?.wording ?? ''));
    const result = await exchange(request, settings.timeoutSeconds * 1000);
    const passing = [signature, variables.code].filter((value) => value !== undefined);
    return readResult(result, settings, messageId, uniq([...this.secrets(channel), ...passing]));
  }

  secrets(channel: Channel): string[] {
    const { reports, [channel]: settings } = this.settings;
    return [...(settings ? secretsOf(settings) : []), ...(reports ? [reports.secret] : [])];
  }
}
