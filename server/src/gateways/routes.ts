import type { FastifyReply, FastifyRequest } from 'fastify';
import { notFound } from '../http/errors';
import { publicRoute, type Route } from '../http/route';
import { recordDelivery } from '../reminders/delivery';
import type { Services } from '../services';
import { textAt, valuesAt } from './fields';
import { HttpGateway } from './httpGateway';
import { safeReason } from './secrets';
import { REPORTS_PATH, isSameSecret, signMessage } from './signature';

interface Address {
  channel: string;
  /** Our message's id, in an address that was signed for it alone. */
  message?: string;
  key: string;
}

async function takeReports(
  services: Services,
  { channel, message, key }: Address,
  { query, body }: FastifyRequest,
  reply: FastifyReply,
): Promise<string> {
  const { gateway } = services;
  if (!(gateway instanceof HttpGateway) || (channel !== 'sms' && channel !== 'whatsapp'))
    throw notFound('address');
  const secret = gateway.settings.reports?.secret;
  const shape = gateway.settings[channel]?.report;
  const signedId = message && Buffer.from(message, 'base64url').toString();
  if (!secret || !shape) throw notFound('address');
  if (!isSameSecret(key, signedId === undefined ? secret : signMessage(secret, signedId)))
    throw notFound('address');

  const fields: unknown = Array.isArray(body) ? body : Object.assign({}, query, body);
  for (const report of shape.list ? valuesAt(fields, shape.list) : [fields].flat()) {
    const word = textAt(report, shape.status)?.toLowerCase() ?? '';
    const status = (['delivered', 'failed'] as const).find((one) => shape[one].includes(word));
    const messageId = signedId ?? textAt(report, shape.messageId);
    const providerId = textAt(report, shape.id);
    if (!status || !(messageId ?? providerId)) continue;
    const error = safeReason(textAt(report, shape.error) ?? '', gateway.secrets(channel));
    const which = messageId ? { messageId } : { providerId };
    await recordDelivery(services, which, status, error || undefined);
  }
  void reply.type('text/plain');
  return textAt(query, shape.echo) ?? 'OK';
}

export const deliveryReportRoutes: Route[] = (['GET', 'POST'] as const).flatMap((method) => [
  publicRoute({
    method,
    path: `${REPORTS_PATH}/:channel/:message/:key`,
    summary: "A gateway's report on one text, at the address that was signed for that text",
    handle: (services, { params, request, reply }) => takeReports(services, params, request, reply),
  }),
  publicRoute({
    method,
    path: `${REPORTS_PATH}/:channel/:key`,
    summary: "A gateway's reports by its own ids, at the secret address",
    handle: (services, { params, request, reply }) => takeReports(services, params, request, reply),
  }),
]);
