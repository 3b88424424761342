import { expect, test } from 'vitest';
import { clientId } from './api/common';
import { newId } from './ids';

test('ids made one after another are distinct, valid and in order', () => {
  const ids = Array.from({ length: 20_000 }, () => newId());
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.toSorted()).toEqual(ids);
  expect(clientId.parse(ids[0])).toHaveLength(18);
});

test('ids sort by age across the years', () => {
  const ids = [1990, 2027, 2060, 2099].map((year) => newId({ msecs: Date.UTC(year, 0) }));
  expect(ids.toSorted()).toEqual(ids);
});
