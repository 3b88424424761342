import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/free-port';
import { findKannel } from '../../../scripts/programs';

const PATIENCE = { timeout: 30_000, interval: 100 };

const configuration = ([admin, boxes, network, sendsms]) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = test-only
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1
box-deny-ip = "*.*.*.*"
box-allow-ip = "127.0.0.1"
dlr-storage = internal

group = smsc
smsc = fake
smsc-id = fake
port = ${network}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1
denied-prefix = "+91999"

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = fees
password = change-me
concatenation = true
max-messages = 30
`;

/** A part of a text as Kannel's fake network prints it: plain, or with its bytes escaped. */
function decode(kind, payload) {
  if (kind === 'text') return payload;
  const escaped = payload.split(' ').at(-1).replaceAll('+', ' ');
  const bytes = Buffer.from(
    escaped.replace(/%(\w\w)/g, (_all, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );
  return bytes.includes(0) || bytes.includes(9) ? bytes.swap16().toString('utf16le') : `${bytes}`;
}

/** A real Kannel on loopback for one test, with its fake phone network. */
export async function startKannel(folder) {
  const ports = new Set();
  while (ports.size < 4) ports.add(await freePort());
  const [, , network, sendsms] = ports;
  const file = join(folder, 'kannel.conf');
  writeFileSync(file, configuration([...ports]));

  async function run(program, args, readyLine) {
    const child = spawn(findKannel(program), args, { cwd: folder });
    const closed = once(child, 'close');
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await closed;
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output += text));
    await expect.poll(() => output, PATIENCE).toContain(readyLine);
    return () => output;
  }

  await run('bearerbox', [file], 'Start-up done');
  await run('smsbox', [file], 'Connected to bearerbox');
  const phones = await run(
    'fakesmsc',
    ['-H', '127.0.0.1', '-r', String(network), '-m', '0', '1 2 text x'],
    'fakesmsc starting',
  );

  // The fake network speaks in lines, so it prints each line of a plain text as a message.
  const messages = () =>
    [...phones().matchAll(/Got message \d+: <(.*)>$/gm)].map(([, line]) => line).join('\n');

  return {
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`,
    /** All that this phone has received, with the parts of a long text joined. */
    receivedBy: (phone) =>
      [...messages().matchAll(/^\S+ (\+\d+) (\S+) ([^]*?)(?=\n\S+ \+\d+ |(?![^]))/gm)]
        .filter(([, to]) => to === phone)
        .map(([, , kind, payload]) => decode(kind, payload))
        .join(''),
  };
}
