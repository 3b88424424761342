import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { ErrorAnswer } from '@fees/core/api/common';
import { databaseFault } from '../db/faults';

/** An error whose message is written for the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const unauthorised = (message: string): Refusal => new Refusal(401, 'unauthorised', message);
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `This ${what} was not found.`);
export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);
export const idTaken = (): Refusal => conflict('id_taken', 'This id is already in use.');
export const invalid = (field: string, message: string): Refusal =>
  new Refusal(422, 'invalid', message, { [field]: message });
export const tooMany = (message: string): Refusal => new Refusal(429, 'too_many', message);

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.')] ??= message ?? 'This is not valid.';
    }
    return new Refusal(422, 'invalid', Object.values(fields)[0] ?? error.message, fields);
  }
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return new Refusal(
      413,
      'too_large',
      `This is too large to accept. The limit is ${megabytes} MB.`,
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal(422, 'unreadable', `The request could not be read. ${error.message}`);
  }
  return null;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let refusal = asRefusal(error, request);
  if (!refusal) {
    request.log.error({ err: error }, 'A request failed.');
    const fault = databaseFault(error);
    refusal = fault
      ? new Refusal(503, fault.code, fault.message)
      : new Refusal(500, 'server_error', 'The server ran into a problem. Please try again.');
  }
  const { status, code, message, fields } = refusal;
  void reply.status(status).send({ error: { code, message, fields } } satisfies ErrorAnswer);
}
