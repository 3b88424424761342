import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { readConfig } from '../config';
import { createLog } from '../log';
import type { Command } from './commands';

type Commands = ReadonlyMap<string, Command>;

/** Where the package keeps the web build, beside the bundled server. */
const PACKAGED_WEB = join(import.meta.dirname, 'web');

const usage = (name: string, { takes = [], flag }: Command): string =>
  [name, ...takes.map((word) => `<${word}>`), ...(flag ? [`[--${flag}]`] : [])].join(' ');

function help(commands: Commands): string {
  const lines = [...commands].map(
    ([name, command]) => `  ${usage(name, command).padEnd(34)}${command.summary}`,
  );
  const settings = 'Settings are environment variables, listed in docs/operating.md.';
  return ['Usage: coaching-fees [command]', '', ...lines, '', settings].join('\n');
}

/** Users wrote some of what is printed, and their text must not steer the terminal. */
const print = (line: string): void => console.log(line.replace(/\p{Cc}+/gu, ' '));

async function runCommand(commands: Commands, argv: string[]): Promise<void> {
  if (argv[0] === 'help' || argv.includes('--help') || argv.includes('-h')) {
    return console.log(help(commands));
  }
  if (argv[0] === '--version') return print(version);
  const [name = 'serve', ...rest] = argv[0]?.startsWith('-') ? ['serve', ...argv] : argv;
  const command = commands.get(name);
  if (!command) throw new Error(`There is no command "${name}".\n\n${help(commands)}`);

  const { flag, takes = [] } = command;
  const { positionals, values } = parseArgs({
    args: rest,
    options: flag ? { [flag]: { type: 'boolean' } } : {},
    allowPositionals: true,
  });
  if (positionals.length !== takes.length) {
    throw new Error(`Usage: coaching-fees ${usage(name, command)}`);
  }

  const config = readConfig(process.env);
  if (existsSync(PACKAGED_WEB)) config.WEB_DIR ??= PACKAGED_WEB;
  const log = createLog(config.LOG_LEVEL);
  await command.run({ config, log, print, flag: Object.keys(values).length > 0 }, ...positionals);
}

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A connection that was refused at several addresses has no message of its own.
  const cause = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause ? `${error.message} ${explain(cause)}`.trim() : error.message;
}

export async function runCommandLine(commands: Commands): Promise<void> {
  try {
    await runCommand(commands, process.argv.slice(2));
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
}
