// Builds what a task needs and then runs it, with the arguments that follow the task's name.
import { build } from './build.js';
import { succeeds } from './shell.js';

const TASKS = {
  bench: { needs: { web: 'compressed' }, command: ['tsx', 'bench/run.ts'] },
  e2e: { needs: { web: 'plain' }, command: ['playwright', 'test'] },
  phone: { needs: {}, command: ['tsx', 'scripts/phone.ts'] },
  'release-database': { needs: {}, command: ['tsx', 'scripts/make-release-database.ts'] },
  screenshots: { needs: { web: 'plain' }, command: ['tsx', 'scripts/screenshots.ts'] },
  test: { needs: { web: 'compressed' }, command: ['tsx', 'scripts/test.ts'] },
  'test:system': { needs: {}, command: ['vitest', 'run', '--project', 'system'] },
};

const [name, ...args] = process.argv.slice(2);
await build(TASKS[name].needs);
process.exitCode = (await succeeds([...TASKS[name].command, ...args])) ? 0 : 1;
