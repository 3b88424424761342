// `npm start` and `npm run demo`. The server runs in this process, so that signals reach it.
import { build } from './build.js';

await build({ web: !process.argv.includes('--api-only') && 'compressed' });
await import('../dist/cli.js');
