// npm runs this for `npm pack` and for an install from git, which need the build, and also after
// a plain install in the checkout, which does not.
import { relative } from 'node:path';
import { build } from './build.js';
import { ROOT } from './shell.js';

const { INIT_CWD = ROOT, npm_command: command } = process.env;
const inCheckout = !relative(ROOT, INIT_CWD).startsWith('..');
const packing = command === 'pack' || command === 'publish';

if (packing || !inCheckout) await build({ web: 'compressed', sqlite: false });
