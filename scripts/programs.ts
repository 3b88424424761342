import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function find(names: string[], otherFolders: string[]): string | undefined {
  const folders = [...otherFolders, ...(process.env.PATH ?? '').split(delimiter)];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH || find(['chromium', 'chromium-browser', 'google-chrome'], []);
}

/** Debian keeps the server's programs off the PATH, in one folder for each version. */
export function findPostgres(program = 'initdb'): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a));
  return find(
    [program],
    newestFirst.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
}

/** `bearerbox` and `smsbox` come with Kannel, `fakesmsc` with its extras. */
export function findKannel(program = 'fakesmsc'): string | undefined {
  return find([program], ['/usr/sbin', '/usr/lib/kannel/test']);
}
