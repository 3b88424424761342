import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { refreshInstitute } from '../services/queryClient';
import { refusal, renderScreen } from '../testing/renderScreen';
import { usePagedQuery } from './usePagedQuery';

const SIZE = 50;
let rows, list, choose, isFailing;

function List() {
  const [{ month, search }, setChoice] = useState({ month: 'March' });
  const query = usePagedQuery(['rows', month], (api, cursor) => api.get('/rows', { cursor }), {
    search,
  });
  useEffect(() => void ([list, choose] = [query, setChoice]), [query]);
  return null;
}

function answer({ params: { cursor = -1 } }) {
  if (isFailing) return refusal(500, 'Down.');
  const rest = rows.filter(({ id }) => id > cursor);
  const items = rest.slice(0, SIZE);
  return { items, count: rows.length, nextCursor: rest.length > SIZE ? items.at(-1).id : null };
}

const listed = () => list.data.pages.flatMap(({ items }) => items);
const settle = async (work) => {
  await act(async () => void (await work()));
  await act(() => new Promise((resume) => setTimeout(resume, 20)));
  await waitFor(() => expect(list.isFetching).toBe(false));
};
const refresh = () => settle(() => refreshInstitute('institute-1'));
const scrollTo = (row) => settle(() => list.showRows(row, row + 8));

/** Loads ten pages, and gives a count of the requests made since. */
async function loadAll() {
  isFailing = false;
  rows = Array.from({ length: 10 * SIZE }, (_, id) => ({ id, owes: 100 }));
  const { sent } = await renderScreen(List, { routes: { 'GET I/rows': answer } });
  await waitFor(() => expect(list.data).toBeDefined());
  while (list.hasNextPage) await settle(list.fetchNextPage);
  const loaded = sent('GET I/rows').length;
  return () => sent('GET I/rows').length - loaded;
}

test('a refresh reads the totals and the rows on screen, and keeps every row in its place', async () => {
  const requests = await loadAll();
  await scrollTo(420);
  rows = [...rows.map((row) => ({ ...row, owes: 0 })), { id: 500, owes: 0 }];
  await refresh();
  expect(requests()).toBe(2);
  expect(list.data.pages[0].count).toBe(501);
  expect(listed()).toHaveLength(500);
  expect(listed()[420]).toEqual({ id: 420, owes: 0 });
});

test('the rows that a refresh passed over are read as they come near, with none lost or doubled', async () => {
  await loadAll();
  await scrollTo(420);
  rows = [...rows.filter(({ id }) => id % 40 !== 0), { id: 210.5 }, { id: 210.6 }, { id: 210.7 }]
    .map(({ id }) => ({ id, owes: 0 }))
    .sort((a, b) => a.id - b.id);
  await refresh();
  for (let first = 420; first >= 0; first -= 15) {
    await scrollTo(first);
    const onScreen = listed().slice(first, first + 9);
    const from = rows.findIndex(({ id }) => id === onScreen[0].id);
    expect(onScreen).toEqual(rows.slice(from, from + 9));
  }
});

test('asking for more rows does not call off a refresh', async () => {
  await loadAll();
  rows = rows.slice(1);
  await settle(() => Promise.all([refreshInstitute('institute-1'), list.fetchNextPage()]));
  expect(list.data.pages[0].count).toBe(499);
});

test('a screen that does not say what it shows has every page read', async () => {
  const requests = await loadAll();
  await refresh();
  expect(requests()).toBe(10);
});

test('the list is dated by its oldest page, and a failure to catch up is shown, not repeated', async () => {
  const requests = await loadAll();
  const loadedAt = list.dataUpdatedAt;
  await scrollTo(0);
  await refresh();
  expect(list.dataUpdatedAt).toBe(loadedAt);
  isFailing = true;
  await scrollTo(300);
  await scrollTo(310);
  expect(list.isError).toBe(true);
  expect(requests()).toBe(2);
});

test("rows stay while a search loads, but not offline or under another month's name", async () => {
  await loadAll();
  act(() => choose({ month: 'March', search: 'a' }));
  expect(listed()).toHaveLength(500);
  await settle(() => undefined);
  act(() => choose({ month: 'April', search: 'a' }));
  expect(list.data).toBeUndefined();
  await settle(() => undefined);
  act(() => onlineManager.setOnline(false));
  await settle(() => choose({ month: 'April', search: 'as' }));
  expect(list.data).toBeUndefined();
});
