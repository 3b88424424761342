import { readRoster } from './roster';

const roster = (ids, parts) => ({
  items: ids.map((id) => ({ id })),
  nextCursor: null,
  parts: Object.entries(parts).map(([digest, size]) => ({ digest, size })),
});
const answering = (answer) => ({ get: jest.fn(async () => answer) });
const held = roster(['a', 'b', 'c', 'd', 'e'], { ab: 2, c: 1, de: 2 });

test('the parts that came are put in order among those that were held', async () => {
  const api = answering(roster(['new', 'C', 'C2'], { new: 1, ab: 2, changed: 2, de: 2 }));
  const { items } = await readRoster(api, held);
  expect(api.get).toHaveBeenCalledWith('/roster', { held: 'ab.c.de' });
  expect(items.map(({ id }) => id)).toEqual(['new', 'a', 'b', 'C', 'C2', 'd', 'e']);
});

test('a part that is no longer listed goes', async () => {
  const { items } = await readRoster(answering(roster([], { de: 2 })), held);
  expect(items.map(({ id }) => id)).toEqual(['d', 'e']);
});

test('an unchanged roster stays the same object, so nothing is drawn or stored again', async () => {
  expect(await readRoster(answering({ ...held, items: [] }), held)).toBe(held);
});
