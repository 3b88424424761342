import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

const PHONE = /(?<![\w-])(?:\+|%2B)?\d{6,11}(\d{4})(?![\w-])/g;

export const maskPhones = (text: string): string => text.replace(PHONE, '…$1');

/** Only these fields: a driver's error also carries row values and the connection's password. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: maskPhones(String(error)) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: maskPhones(error.message),
    stack: maskPhones(error.stack ?? ''),
  };
}

/** One JSON object a line. */
export function createLog(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: describeError,
        msg: (message: unknown) => maskPhones(String(message)),
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );
}
