import { execFile } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { omitBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { createOwner } from '../../scripts/api-client';
import { ROOT } from '../../scripts/shell.js';
import { eventually, scratchFolder, Site } from './support/site';

const NOT_COMMITTED = /^(\.git|\.cache|data|test-results)$|(^|\/)(node_modules|dist|\.expo)$/;

/** Runs a program as a user would, outside this test run and outside `npm test`. */
async function run(cwd: string, [program, ...args]: string[], env = {}) {
  const usual = omitBy(process.env, (_value, name) =>
    /^(NODE_ENV|VITEST.*|npm_(config_local_prefix|package_.*|lifecycle_.*))$/.test(name),
  );
  return (await promisify(execFile)(program, args, { cwd, env: { ...usual, ...env } })).stdout;
}

/** Offers this checkout's SQLite as a prebuilt one, which saves compiling it for each install. */
async function prebuiltSqlite() {
  const driver = join(ROOT, 'node_modules/better-sqlite3');
  const { version } = JSON.parse(readFileSync(join(driver, 'package.json'), 'utf8'));
  const target = `node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  const folder = scratchFolder();
  const archive = join(folder, `better-sqlite3-v${version}-${target}.tar.gz`);
  await run(driver, ['tar', 'czf', archive, 'build/Release/better_sqlite3.node']);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

async function install(source: string) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  const command = ['npm', 'install', '--prefer-offline', '--no-audit', source];
  await run(folder, command, await prebuiltSqlite());
  return new Site({}, [join(folder, 'node_modules/.bin/coaching-fees')]);
}

async function expectMainJob(site: Site) {
  const { url } = await site.serve();
  const owner = await createOwner(url);
  const student = await owner.addStudent((await owner.addPlan()).id);
  await owner.pay(student.id, 100_000, '2027-03-01');
  expect(await owner.get('/dashboard')).toMatchObject({ collected: 100_000, pending: 50_000 });
  await site.setClock('2027-03-02 09:00');
  await eventually(() => owner.list('/reminders')).toContainEqual(
    expect.objectContaining({ status: 'ready' }),
  );

  const [, script] = /src="([^"]+\.js)"/.exec(await (await fetch(`${url}/students`)).text());
  const code = await fetch(url + script);
  expect(code.headers.get('content-encoding')).toMatch(/^(br|gzip)$/);
  const assets = (await code.text()).match(/\/assets\/[^"]+\.(ttf|png)/g);
  for (const path of [...assets, '/api/docs', '/api/docs/static/swagger-ui-bundle.js']) {
    expect((await fetch(url + path)).status, path).toBe(200);
  }
  expect(basename(await site.command('backup'))).toMatch(/^fees-2027-03-02/);
  expect(await site.command('verify')).toBe('Ledgers checked: 1. Differences: 0.');
}

test('the packed product does the main job outside the checkout', async () => {
  const folder = scratchFolder();
  const packed = await run(ROOT, ['npm', 'pack', '--json', '--pack-destination', folder]);
  await expectMainJob(await install(join(folder, JSON.parse(packed)[0].filename)));
});

test('so does the product installed from a git URL', async () => {
  const repository = scratchFolder();
  const filter = (path: string) => !NOT_COMMITTED.test(relative(ROOT, path));
  cpSync(ROOT, repository, { recursive: true, filter });
  const git = ['git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  for (const step of [['init'], ['add', '.'], ['commit', '-qm', 'The working tree']]) {
    await run(repository, [...git, ...step]);
  }
  await expectMainJob(await install(`git+file://${repository}`));
});
