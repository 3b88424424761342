// `npm test`: every suite in turn, then one count. `npm test -- lint core` runs only those named.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium, findKannel, findPostgres } from './programs';
import { ROOT, succeeds } from './shell.js';

interface Program {
  name: string;
  found: boolean;
  packages: string;
}

interface Suite {
  name: string;
  command: string[];
  needs?: Program;
}

/** What Vitest and Jest report, or under `stats` what Playwright does. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

const REPORT = join(ROOT, '.cache/test-report.json');
const chromium = { name: 'Chromium', found: !!findChromium(), packages: 'chromium' };
const postgres = { name: 'PostgreSQL', found: !!findPostgres(), packages: 'postgresql' };
const kannel = { name: 'Kannel', found: !!findKannel(), packages: 'kannel kannel-extras' };

function vitest(project: string, ...filters: string[]): string[] {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`];
  return ['vitest', 'run', '--project', project, ...reporters, ...filters];
}

const SUITES: Suite[] = [
  { name: 'format', command: ['prettier', '--check', '--log-level=warn', '.'] },
  { name: 'lint', command: ['eslint', '--max-warnings=0', '.'] },
  { name: 'types', command: ['tsc'] },
  { name: 'app-types', command: ['tsc', '-p', 'app'] },
  { name: 'core', command: vitest('core') },
  { name: 'sqlite', command: vitest('sqlite') },
  { name: 'postgres', command: vitest('postgres'), needs: postgres },
  // A system test that needs another program has that program in its file's name.
  { name: 'system', command: vitest('system', '--exclude=**/*{postgres,kannel}*') },
  { name: 'system-postgres', command: vitest('system', 'postgres.test'), needs: postgres },
  { name: 'system-kannel', command: vitest('system', 'kannel.test'), needs: kannel },
  { name: 'app', command: ['npm', 'test', '-w', 'app', '--', '--json', `--outputFile=${REPORT}`] },
  { name: 'journeys', command: ['playwright', 'test', '--reporter=list,json'], needs: chromium },
];

async function runSuite(suite: Suite): Promise<{ passed: number; failed: number; note: string }> {
  if (suite.needs && !suite.needs.found) {
    const required = process.env.CI === 'true';
    const advice = `${suite.needs.name} is missing: sudo apt install ${suite.needs.packages}`;
    return {
      passed: 0,
      failed: Number(required),
      note: `${required ? 'FAILED' : 'skipped'}, ${advice}`,
    };
  }
  console.log(`\n=== ${suite.name}`);
  rmSync(REPORT, { force: true });
  const began = Date.now();
  const ok = await succeeds(suite.command, { env: { PLAYWRIGHT_JSON_OUTPUT_NAME: REPORT } });
  const report: Report = existsSync(REPORT) ? JSON.parse(readFileSync(REPORT, 'utf8')) : {};
  // A check with no report of its own, such as lint, counts as one.
  const passed = report.numPassedTests ?? report.stats?.expected ?? Number(ok);
  const failed = Math.max(report.numFailedTests ?? report.stats?.unexpected ?? 0, Number(!ok));
  const seconds = Math.round((Date.now() - began) / 1000);
  return { passed, failed, note: `${ok ? 'ok' : `FAILED (${failed})`}, ${passed} in ${seconds} s` };
}

const chosen = process.argv.slice(2);
const names = SUITES.map((suite) => suite.name);
const unknown = chosen.find((name) => !names.includes(name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${names.join(', ')}.`);
  process.exit(2);
}

mkdirSync(join(ROOT, '.cache'), { recursive: true });
const total = { passed: 0, failed: 0 };
const lines = [''];
for (const suite of SUITES.filter(({ name }) => chosen.length === 0 || chosen.includes(name))) {
  const { passed, failed, note } = await runSuite(suite);
  total.passed += passed;
  total.failed += failed;
  lines.push(`${suite.name.padEnd(16)}${note}`);
}
console.log([...lines, '', `${total.passed} passed, ${total.failed} failed`].join('\n'));
process.exitCode = total.failed > 0 ? 1 : 0;
