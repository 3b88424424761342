import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_AMOUNT, formatCompactMoney, formatMoney, parseAmount } from './money';
import { normalisePhone } from './phone';

it.each([
  ['1,500', 150_000],
  ['₹1500', 150_000],
  ['1500.50', 150_050],
  ['1500.5', 150_050],
  ['Rs. 1,500/-', 150_000],
  ['1,25,000', 12_500_000],
  ['125,000', 12_500_000],
  ['१५००', 150_000],
  [' 19.99 ', 1999],
])('reads the amount %s', (typed, amount) => {
  expect(parseAmount(typed)).toEqual({ amount });
});

it.each([
  ['', 'Enter an amount'],
  ['-5', 'negative'],
  ['1500,50', 'commas'],
  ['1.500', 'two digits'],
  ['1e3', 'in digits'],
  ['1,00,00,001', 'at most'],
])('says why it cannot read "%s"', (typed, why) => {
  expect(parseAmount(typed)).toEqual({ problem: expect.stringContaining(why) });
});

it('groups rupees the Indian way, with paise only when there are some', () => {
  expect(
    [12_500_000, 150_050, 99_900, -150_000].map((amount) => formatMoney(amount, 'INR')),
  ).toEqual(['₹1,25,000', '₹1,500.50', '₹999', '-₹1,500']);
  expect(formatMoney(12_500_000, 'USD')).toBe('$125,000');
  expect([95_000, 150_000, 12_500_000].map((amount) => formatCompactMoney(amount, 'INR'))).toEqual([
    '₹950',
    '₹1.5K',
    '₹1.3L',
  ]);
});

it('reads back whatever it formats', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT), (amount) => {
      expect(parseAmount(formatMoney(amount, 'INR'))).toEqual({ amount });
    }),
    { seed: 1 },
  );
});

it.each([
  '98765 43210',
  '098765-43210',
  '+91 98765 43210',
  '919876543210',
  '0091 9876543210',
  '९८७६५४३२१०',
])('reads the phone %s', (typed) => {
  expect(normalisePhone(typed)).toBe('+919876543210');
});

it.each(['', '98765', '98765432101', '011 2345 6789', 'ask at home'])(
  'takes "%s" for no mobile',
  (typed) => {
    expect(normalisePhone(typed)).toBeNull();
  },
);
