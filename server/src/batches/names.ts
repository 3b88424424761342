import { invalid } from '../http/errors';
import type { Scope } from '../institutes/scope';

/** "Class 9" comes before "Class 10". */
const collator = new Intl.Collator('en', { numeric: true });
export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);

/** Two of one name could not be told apart in a picker or a report. */
export async function checkNameIsFree(
  scope: Scope,
  table: 'batches' | 'subjects',
  { id, name }: { id: string; name: string },
): Promise<void> {
  const others = await scope.from(table).select('name').where('id', '!=', id).execute();
  const twin = others.find((other) => other.name.toLowerCase() === name.toLowerCase());
  const what = table === 'batches' ? 'batch' : 'subject';
  if (twin) throw invalid('name', `There is already a ${what} named ${twin.name}.`);
}
