// Plain JavaScript that imports no package at the top: it runs before anything is installed.
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT, run, succeeds } from './shell.js';
import { whenStale, withProgress } from './stamps.js';

const LOCK = 'package-lock.json';
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf)$/;
// Standard output stays free for `npm pack --json`.
const TO_STDERR = ['ignore', 2, 2];
// A global install from git hands its own settings down to the npm that we start.
const NPM_FLAGS = ['--global=false', '--no-audit', '--no-fund', '--no-update-notifier'];

/** @returns {Promise<void>} */
function install() {
  const step = { label: 'Installing packages', inputs: [LOCK], output: 'node_modules' };
  const command = existsSync(join(ROOT, step.output)) ? ['install', '--no-save'] : ['ci'];
  // SQLite's script is left to `setUpSqlite`, which can then run beside the web build.
  const flags = [...NPM_FLAGS, '--include=dev', '--ignore-scripts', '--loglevel=error'];
  return whenStale(step, () => run(['npm', ...command, ...flags], { stdio: TO_STDERR }));
}

/** @returns {Promise<void>} */
async function setUpSqlite() {
  const probe = "require('better-sqlite3')(':memory:')";
  if (await succeeds(['node', '-e', probe], { stdio: 'ignore' })) return;
  await withProgress('Setting up SQLite (about two minutes where it must be compiled)', () =>
    run(['npm', 'rebuild', 'better-sqlite3', ...NPM_FLAGS], {
      stdio: TO_STDERR,
      env: { JOBS: 'max' },
    }),
  );
}

/**
 * esbuild escapes all but regular expressions, and one Hindi letter doubles the text's memory.
 * @param {string} code
 * @returns {string}
 */
const inAscii = (code) =>
  code.replace(
    /[\x80-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** @returns {Promise<void>} */
function buildServer() {
  const inputs = [LOCK, 'core/src', 'server/src', 'scripts/build.js'];
  return whenStale({ label: 'Building the server', inputs, output: 'dist/cli.js' }, async () => {
    const esbuild = await import('esbuild');
    const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
    const { outputFiles } = await esbuild.build({
      absWorkingDir: ROOT,
      entryPoints: { cli: 'server/src/cli.ts', demo: 'server/src/demo/main.ts' },
      outdir: 'dist',
      write: false,
      bundle: true,
      // Node keeps the whole text in memory. Names stay, for stack traces.
      minifyWhitespace: true,
      lineLimit: 200,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // The package's only dependencies are the native ones, which cannot be bundled.
      external: Object.keys(dependencies),
      banner: {
        js: [
          "import { createRequire as bundleRequire } from 'node:module';",
          'const require = bundleRequire(import.meta.url);',
        ].join('\n'),
      },
    });
    await esbuild.stop();
    await cp(join(ROOT, 'node_modules/@fastify/swagger-ui/static'), join(ROOT, 'dist/static'), {
      recursive: true,
      filter: (path) => !path.endsWith('.map'),
    });
    for (const { path, text } of outputFiles) await writeFile(path, inAscii(text), { mode: 0o755 });
  });
}

/** @returns {Promise<void>} */
function exportWeb() {
  const inputs = [LOCK, 'core/src', 'app'];
  return whenStale({ label: 'Building the web app', inputs, output: 'app/dist/index.html' }, () =>
    run(['npm', 'run', 'build:web', '-w', 'app', ...NPM_FLAGS], { stdio: TO_STDERR }),
  );
}

/** @returns {Promise<void>} */
function compressWeb() {
  const step = { label: 'Compressing the web app', inputs: ['app/dist'], output: 'dist/web' };
  return whenStale(step, async () => {
    const folder = join(ROOT, step.output);
    await rm(folder, { recursive: true, force: true });
    await cp(join(ROOT, 'app/dist'), folder, { recursive: true });
    const names = await readdir(folder, { recursive: true });
    const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name));
    await Promise.all(
      files.map(async (file) => {
        const bytes = await readFile(file);
        await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
        await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      }),
    );
  });
}

/**
 * Installs and builds whatever is missing or out of date; ends the process if it cannot.
 * @param {{ web?: false | 'plain' | 'compressed', sqlite?: boolean }} wanted
 * @returns {Promise<void>}
 */
export async function build({ web = false, sqlite = true }) {
  try {
    await install();
    await Promise.all([
      sqlite && setUpSqlite(),
      buildServer(),
      web && exportWeb().then(() => web === 'compressed' && compressWeb()),
    ]);
  } catch (error) {
    console.error(`The build stopped: ${error.message}`);
    process.exit(1);
  }
}
