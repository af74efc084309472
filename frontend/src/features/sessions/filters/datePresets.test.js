import { describeDateRange, setRangeBound } from './datePresets';

import { i18n } from '@/locales';
import { collapseWhitespace } from '@test/text';

it.each([
  [{}, 'Any time'],
  [{ fromDate: '2026-12-01', toDate: '2026-12-31' }, 'Last month'],
  [{ fromDate: '2026-07-01', toDate: '2027-06-30' }, 'This financial year'],
  [{ fromDate: '2027-01-04' }, 'From 4 Jan 2027'],
  [{ toDate: '2027-01-04' }, 'Until 4 Jan 2027'],
  [{ fromDate: '2027-01-04', toDate: '2027-01-04' }, '4 Jan 2027'],
  [{ fromDate: '2027-01-04', toDate: '2027-01-08' }, '4 Jan 2027 – 8 Jan 2027'],
])('describes %j as %j', (range, expectedText) => {
  expect(collapseWhitespace(describeDateRange(i18n.t, range, '2027-01-11'))).toBe(expectedText);
});

it.each([
  ['fromDate', '2027-01-05', { fromDate: '2027-01-05', toDate: '2027-01-08' }],
  ['fromDate', '2027-01-20', { fromDate: '2027-01-20', toDate: '2027-01-20' }],
  ['toDate', '2027-01-01', { fromDate: '2027-01-01', toDate: '2027-01-01' }],
  ['toDate', '', { fromDate: '2027-01-04' }],
])('keeps the range ordered when %s becomes %j', (boundName, date, expectedRange) => {
  const range = { fromDate: '2027-01-04', toDate: '2027-01-08' };

  expect(setRangeBound(range, boundName, date)).toEqual(expectedRange);
});
