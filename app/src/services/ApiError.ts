import type { ErrorAnswer } from '@fees/core/api/common';
import { i18n } from '../i18n';

/** Every failed call. `status` is 0 when no answer came, and `message` is fit to show. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorAnswer['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** The same call may succeed later, unlike one that the server refused. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected');
