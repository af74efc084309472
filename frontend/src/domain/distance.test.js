import { parseKilometres } from './distance';

it.each([
  ['12.5', 12_500],
  [' 8 KM ', 8000],
  ['.3', 300],
  ['1.005', 1005],
  ['0', 0],
  ['12,5', null],
  ['-3', null],
  ['5000.1', null],
  ['', null],
])('parses %j as %s metres', (text, expected) => {
  expect(parseKilometres(text)).toBe(expected);
});
