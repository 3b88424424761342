// The demo server and Expo's dev server, both within reach of a phone on the same network.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { launch, ROOT } from './shell.js';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const host = process.env.HOST ?? lanAddress;
if (!host) {
  console.error('This computer is on no network that a phone could share. Join one, or set HOST.');
  process.exit(1);
}
const port = process.env.PORT ?? '4000';
const url = `http://${host}:${port}`;
console.log(`The phone app will use the demo server at ${url}. Set HOST to use another address.`);

const children = [
  launch(['node', 'dist/demo.js'], {
    env: { HOST: host, PORT: port, WEB_DIR: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  }),
  launch(['expo', 'start', ...process.argv.slice(2)], {
    cwd: join(ROOT, 'app'),
    env: { EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  }),
];

function stopBoth(status: number | null): void {
  process.exitCode ??= status ?? 0;
  for (const child of children) child.kill();
}
for (const child of children) child.once('exit', stopBoth);
process.once('SIGTERM', () => stopBoth(0));
