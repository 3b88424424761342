import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);

/**
 * Starts a program in the project's root, with the installed tools on its PATH.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {import('node:child_process').ChildProcess}
 */
export function launch([program, ...args], { env, ...options } = {}) {
  return spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

/**
 * Runs a program to its end, and passes on a request to stop.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<boolean>} whether it succeeded
 */
export async function succeeds(command, options) {
  const child = launch(command, options);
  const stop = () => {
    child.once('exit', () => process.exit(143));
    child.kill();
  };
  process.once('SIGTERM', stop);
  const [status] = await once(child, 'exit');
  process.off('SIGTERM', stop);
  return status === 0;
}

/**
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(command, options) {
  if (!(await succeeds(command, options))) throw new Error(`"${command.join(' ')}" failed.`);
}
