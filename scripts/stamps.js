import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.js';

const STAMPS = join(ROOT, '.cache/stamps');
const NOT_SOURCE = /^(\.(?!env).*|node_modules|dist|testing|__mocks__|.*\.test\.tsx?)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (!fs.statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = fs.readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

/**
 * @param {string[]} paths
 * @returns {string}
 */
function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(sourceFiles)) {
    hash.update(file).update(fs.readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

/**
 * Says what is being done, and again every ten seconds, so that a long wait is not a silent one.
 * @param {string} label
 * @param {() => Promise<unknown>} work
 * @returns {Promise<void>}
 */
export async function withProgress(label, work) {
  const began = Date.now();
  const seconds = () => Math.round((Date.now() - began) / 1000);
  console.error(`> ${label}`);
  const ticker = setInterval(() => console.error(`> ${label}: ${seconds()} s so far`), 10_000);
  await work().finally(() => clearInterval(ticker));
  console.error(`> ${label}: done in ${seconds()} s`);
}

/**
 * Does the work unless its output is there and was made from inputs with the same content.
 * @param {{ label: string, inputs: string[], output: string }} step
 * @param {() => Promise<unknown>} work
 * @returns {Promise<void>}
 */
export async function whenStale({ label, inputs, output }, work) {
  const stamp = join(STAMPS, output.replaceAll('/', '-'));
  const current = fingerprint(inputs);
  const built = fs.existsSync(join(ROOT, output)) && fs.existsSync(stamp);
  if (built && fs.readFileSync(stamp, 'utf8') === current) return;
  fs.rmSync(stamp, { force: true });
  await withProgress(label, work);
  fs.mkdirSync(STAMPS, { recursive: true });
  fs.writeFileSync(stamp, current);
}
