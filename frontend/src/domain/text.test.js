import fc from 'fast-check';

import {
  countCodePoints,
  createSearchMatcher,
  foldForSearch,
  sanitiseText,
  trimText,
  truncateText,
} from './text';

const codeUnit = fc.constantFrom('a', '\0', '\uD83D', '\uDE00', 'ễ');
const arbitraryText = fc.array(codeUnit).map((units) => units.join(''));

it.each([
  ['NUL', 'a\0b', 'ab'],
  ['a lone high surrogate', 'a\uD83Db', 'ab'],
  ['a lone low surrogate', '\uDE00a', 'a'],
  ['only the stray half beside an emoji', '\uD83D😀', '😀'],
])('sanitising removes %s', (_name, text, expected) => {
  expect(sanitiseText(text)).toBe(expected);
});

it('makes any text survive a UTF-8 round trip', () => {
  fc.assert(
    fc.property(arbitraryText, (text) => {
      const sanitised = sanitiseText(text);
      expect(Buffer.from(sanitised).toString()).toBe(sanitised);
    }),
    { seed: 1 },
  );
});

it('trims only space, tab, CR and LF', () => {
  expect(trimText(' \t\r\n\u00A0a b\u2028\n ')).toBe('\u00A0a b\u2028');
});

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a😀b')).toBe(3);
});

it('never truncates inside an emoji', () => {
  expect(truncateText('a😀b', 2)).toBe('a😀');
});

it.each([
  ['nguyen', 'Nguyễn Thị Lan', true],
  ["o'connell", 'Mary O’Connell', true],
  ['oconnell', 'Mary O’Connell', true],
  ['dang', 'Đặng Văn Minh', true],
  [' LAN  nguyễn ', 'Nguyen Thi Lan', true],
  ['محمد', 'مُحَمَّد', true],
  ['.*', 'Mary', false],
  ['mary smith', 'Mary O’Connell', false],
])('searching for %j in %j gives %s', (query, text, expected) => {
  expect(createSearchMatcher(query)(foldForSearch(text))).toBe(expected);
});
