import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MB,
  type ImportPreview,
  type ImportSummary,
} from '@fees/core/api/imports';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { i18n } from '../i18n';
import { newId } from '../platform/ids';
import { readPicked } from '../platform/readPicked';
import { ApiError } from '../services/ApiError';
import { confirmImport, previewImport, type Choices, type ImportSource } from '../services/imports';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';

/** Null if the picker was closed. Any type is offered, because phones label CSV files in many ways. */
export async function pickSource(): Promise<ImportSource | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  if ((picked.size ?? 0) > MAX_IMPORT_BYTES) {
    const message = i18n.t('imports.tooLarge', { megabytes: MAX_IMPORT_MB });
    throw new ApiError(413, { code: 'too_large', message });
  }
  return { id: newId(), name: picked.name, bytes: await readPicked(picked) };
}

export const pastedSource = (text: string): ImportSource => ({
  id: newId(),
  name: i18n.t('imports.pasted'),
  bytes: new TextEncoder().encode(text).buffer,
});

export const useImportPreview = (
  source: ImportSource,
  choices: Choices,
  enabled: boolean,
): UseQueryResult<ImportPreview> =>
  useInstituteQuery(
    ['importPreview', source.id, choices],
    (api) => previewImport(api, source, choices),
    { enabled, keepPrevious: true },
  );

export const useImport = (
  source: ImportSource,
  choices: Choices,
): UseMutationResult<ImportSummary, Error, void> =>
  useInstituteMutation((api) => confirmImport(api, source, choices));
