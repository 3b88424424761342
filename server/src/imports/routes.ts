import { z } from 'zod';
import {
  importChoices,
  importPreview,
  importSummary,
  MAX_IMPORT_BYTES,
} from '@fees/core/api/imports';
import { inSnapshot } from '../db/dialect';
import { slowRoute, type Route } from '../http/route';
import { changeInstitute } from '../institutes/change';
import { Scope } from '../institutes/scope';
import { draftImport } from './draft';
import { saveImport } from './save';
import { readTable } from './table';

const UPLOAD = {
  method: 'POST',
  need: 'owner',
  query: importChoices,
  body: z.instanceof(Buffer, { error: "Send the file's bytes as application/octet-stream." }),
  bodyLimit: MAX_IMPORT_BYTES,
} as const;

export const importRoutes: Route[] = [
  slowRoute({
    ...UPLOAD,
    path: '/imports/preview',
    summary: 'Show what importing a CSV or XLSX file, sent as application/octet-stream, would do',
    answer: importPreview,
    handle: async ({ services, institute, actor }, { body, query }) => {
      const table = await readTable(body, query);
      const { preview } = await inSnapshot(services.db, (db) =>
        draftImport(new Scope(services, db, institute, actor), table, query),
      );
      return preview;
    },
  }),
  slowRoute({
    ...UPLOAD,
    path: '/imports',
    summary: "Import all of a file's new students or none, given the preview's bytes and choices",
    answer: importSummary,
    handle: async ({ services, institute, actor }, { body, query }) => {
      const table = await readTable(body, query);
      return changeInstitute(services, institute.id, actor, async (change) => {
        const draft = await draftImport(change, table, query);
        await saveImport(change, draft);
        return draft.preview.summary;
      });
    },
  }),
];
