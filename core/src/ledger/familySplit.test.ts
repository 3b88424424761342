import { expect, it } from 'vitest';
import { siblingShares } from './familySplit';

const siblings = [1500, 0, 1200].map((balance, n) => ({ id: `${n}`, name: 'Sample', balance }));

it.each([
  [900, []],
  [1000, []],
  [1400, [400]],
  [3000, [1500, 500]],
  [9000, [1500, 1200]],
])('of %i, with 1000 owed by the student, siblings get %j', (amount, shares) => {
  expect(siblingShares(amount, 1000, siblings).map((share) => share.amount)).toEqual(shares);
});
