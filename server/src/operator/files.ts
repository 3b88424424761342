import { resolve } from 'node:path';
import type { Config } from '../config';

export const PRIVATE_FOLDER = { recursive: true, mode: 0o700 } as const;

export const sqliteFile = (config: Config): string => resolve(config.DATA_DIR, 'fees.sqlite');

export const backupFolder = (config: Config): string =>
  resolve(config.BACKUP_DIR ?? resolve(config.DATA_DIR, 'backups'));
