import type { ImportChoices, ImportPreview, ImportSummary } from '@fees/core/api/imports';
import type { Api } from './http';

/** A large file on a slow connection needs longer than other calls. */
const UPLOAD_TIMEOUT_MS = 120_000;

export interface ImportSource {
  /** Differs each time a file is picked, since its bytes may have changed. */
  id: string;
  name: string;
  bytes: ArrayBuffer;
}

export type Choices = Partial<ImportChoices>;

const uploadTo =
  <Answer>(path: string) =>
  (api: Api, { name, bytes }: ImportSource, choices: Choices): Promise<Answer> =>
    api.post(path, bytes, {
      params: { ...choices, fileName: name },
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: UPLOAD_TIMEOUT_MS,
    });

export const previewImport = uploadTo<ImportPreview>('/imports/preview');
export const confirmImport = uploadTo<ImportSummary>('/imports');
