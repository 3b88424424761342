import { z } from 'zod';

const flag = (fallback: boolean): z.ZodDefault<z.ZodCodec<z.ZodString, z.ZodBoolean>> =>
  z.stringbool('must be true or false').default(fallback);

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const proxyAddresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (list) =>
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).safeParse(list).success,
    "must list your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
  );

const settings = z.object({
  HOST: z
    .string()
    .regex(/^[\w.:%-]+$/, 'must be an address or a host name, such as 0.0.0.0')
    .default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(4000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgres://user:password@host/name',
    })
    .optional(),
  WEB_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY: proxyAddresses.optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(12_000),
  NIGHTLY_BACKUPS: flag(true),
  BACKUP_DIR: z.string().optional(),
  BACKUP_DAYS: wholeNumber(1, 3650).default(14),
  BACKUP_HOUR_UTC: wholeNumber(0, 23).default(21),
  BACKUP_COPY_COMMAND: z.string().optional(),
  GATEWAY_FILE: z.string().optional(),
  SIGN_UP_OPEN: flag(true),
  OWNERS_CHOOSE_TIER: flag(true),
  TEXTS_PER_DAY: wholeNumber(1, 1e9).default(25_000),
  CODES_PER_DAY: wholeNumber(1, 1e9).default(2000),
});

export type Config = z.output<typeof settings>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`A setting is wrong. ${problems.join('; ')}`);
}
