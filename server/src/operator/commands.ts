import type { Logger } from 'pino';
import { systemClock } from '../clock';
import type { Config } from '../config';
import { realServices, serve } from '../serve';
import type { Services } from '../services';
import { listInstitutes, resetPassword, setApproval, setTier } from './accounts';
import { backUp } from './backups';
import { requireSqliteFile } from './database';
import { answerFeedback, listFeedback } from './feedback';
import { moveToPostgres } from './move';
import { afterRestore, restore } from './restore';
import { verifyLedgers } from './verify';

interface Invocation {
  config: Config;
  log: Logger;
  print: (line: string) => void;
  /** Whether the command's flag was given. */
  flag: boolean;
}

export interface Command {
  summary: string;
  takes?: string[];
  flag?: string;
  /** Fails by throwing an error whose message is for the operator. */
  run(invocation: Invocation, ...words: string[]): Promise<void>;
}

/** Runs on the existing database, also beside a running server. */
function onDatabase(
  work: (services: Services, invocation: Invocation, ...words: string[]) => Promise<void>,
): Command['run'] {
  return async (invocation, ...words) => {
    const { config, log } = invocation;
    if (!config.DATABASE_URL) requireSqliteFile(config);
    const services = await realServices(config, log);
    await work(services, invocation, ...words).finally(() => services.db.destroy());
  };
}

function refusePostgres(config: Config, instead: string): void {
  if (config.DATABASE_URL) throw new Error(`This is for SQLite. With DATABASE_URL, ${instead}.`);
}

export const serving = (summary: string, start: typeof serve): Command => ({
  summary,
  flag: 'api-only',
  run: ({ config, log, flag: apiOnly }) =>
    start(apiOnly ? { ...config, WEB_DIR: undefined } : config, log),
});

const RESTORED = 'Reminders whose time has passed were cancelled, and receipts start a new series.';

export const COMMANDS = new Map<string, Command>(
  Object.entries({
    serve: serving('Run the server. This is the default.', serve),
    backup: {
      summary: 'Back up the SQLite database now, and print where to.',
      async run({ config, log, print }) {
        refusePostgres(config, 'use pg_dump');
        requireSqliteFile(config);
        const quiet = log.child({}, { level: 'warn' });
        const made = await backUp({ config, log: quiet, clock: systemClock }, 'manual');
        print(made.file);
        if (made.copyFailed) throw new Error('The backup was made, but not copied away.');
      },
    },
    restore: {
      summary: 'Put a SQLite backup in place. Stop the server first.',
      takes: ['file'],
      flag: 'overwrite',
      async run({ config, log, print, flag }, file) {
        refusePostgres(config, 'use pg_restore, then "coaching-fees after-restore"');
        const replaced = await restore(config, log, file, flag);
        print(`Restored ${file}. ${RESTORED}`);
        if (replaced) print(`The database that it replaced is kept as ${replaced}.`);
      },
    },
    'after-restore': {
      summary: 'Make a PostgreSQL database safe to start after pg_restore.',
      run: onDatabase(async (services, { print }) => {
        await afterRestore(services);
        print(RESTORED);
      }),
    },
    'move-to-postgres': {
      summary: 'Copy the SQLite data into the empty database at DATABASE_URL.',
      async run({ config, log, print }) {
        const rows = await moveToPostgres(config, log);
        print(`Copied ${rows} rows. From now on start the server with DATABASE_URL set.`);
      },
    },
    verify: {
      summary: 'Recompute every ledger, and report any difference.',
      run: onDatabase(async (services, { print }) => {
        const { students, differences } = await verifyLedgers(services);
        differences.forEach(print);
        const summary = `Ledgers checked: ${students}. Differences: ${differences.length}.`;
        if (differences.length > 0) throw new Error(summary);
        print(summary);
      }),
    },
    institutes: {
      summary: 'List the institutes, with their ids.',
      run: onDatabase(async ({ db }, { print }) => (await listInstitutes(db)).forEach(print)),
    },
    'set-tier': {
      summary: 'Put an institute on the free, standard or pro plan.',
      takes: ['institute', 'tier'],
      run: onDatabase(async (services, { print }, institute, tier) =>
        print(await setTier(services, institute, tier)),
      ),
    },
    approve: {
      summary: 'Let an institute send through the gateway.',
      takes: ['institute'],
      flag: 'revoke',
      run: onDatabase(async (services, { print, flag: revoke }, institute) =>
        print(await setApproval(services, institute, !revoke)),
      ),
    },
    'reset-password': {
      summary: 'Print a new password for a user, and sign them out everywhere.',
      takes: ['email'],
      run: onDatabase(async ({ db }, { print }, email) => print(await resetPassword(db, email))),
    },
    feedback: {
      summary: 'List the open Help & feedback messages.',
      flag: 'all',
      run: onDatabase(async ({ db }, { print, flag: all }) =>
        (await listFeedback(db, all)).forEach(print),
      ),
    },
    answer: {
      summary: 'Answer one. Its writer reads the answer in the app.',
      takes: ['message', 'text'],
      run: onDatabase(async ({ db }, { print }, id, text) => {
        await answerFeedback(db, id, text);
        print('Answered.');
      }),
    },
  } satisfies Record<string, Command>),
);
