import { updateRows } from '../db/rows';
import type { InstituteRow } from '../db/schema';
import type { Change } from './change';

/** Saves some of the institute's own columns, which the rest of the change then sees. */
export async function updateInstitute(
  { db, institute }: Change,
  columns: Partial<InstituteRow>,
): Promise<void> {
  await updateRows(db, 'institutes', [institute.id], columns);
  Object.assign(institute, columns);
}
