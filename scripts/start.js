// `npm start` and `npm run demo`. The server runs in this process, so that signals reach it.
import { join } from 'node:path';
import { build } from './build.js';
import { ROOT } from './shell.js';

const apiOnly = process.argv.includes('--api-only');
await build({ web: !apiOnly && 'compressed' });

process.env.WEB_DIR ??= apiOnly ? '' : join(ROOT, 'dist/web');
process.argv = process.argv.filter((argument) => argument !== '--api-only');
await import('../dist/cli.js');
