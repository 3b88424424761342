import type { Page } from '@fees/core/api/common';
import type { Api } from './http';

/** Follows the cursor to the end, for short lists that fill a picker. */
export async function readAllPages<Item>(
  api: Api,
  path: string,
  params: object = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page: Page<Item> = await api.get(path, { ...params, limit: 200, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
