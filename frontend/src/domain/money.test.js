import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from './limits';
import { formatCents, parseMoney } from './money';

it.each([
  ['$1,234.50', 123_450],
  ['1234.5', 123_450],
  [' A$ 1 234.50 AUD ', 123_450],
  ['19.99', 1999],
  ['.5', 50],
  ['85.', 8500],
  ['0', 0],
])('parses %j as %d cents', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

it.each(['', '$', '.', 'abc', '12,50', '1.005', '-5', '1e3', '1.2.3', '10,000,000'])(
  'refuses %j',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

it.each([
  [5, '$0.05'],
  [123_450, '$1,234.50'],
])('formats %d cents as %s', (amountCents, expected) => {
  expect(formatCents(amountCents)).toBe(expected);
});

it('parses every formatted amount back to the same cents', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_CENTS), (amountCents) => {
      expect(parseMoney(formatCents(amountCents))).toBe(amountCents);
    }),
    { seed: 1 },
  );
});
