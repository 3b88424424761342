// `npm start` and `npm run demo`. The server runs in this process, so that signals reach it.
import { build } from './build.js';

const [program] = process.argv.splice(2, 1);
await build({ web: !process.argv.includes('--api-only') && 'compressed' });
await import(`../dist/${program}.js`);
