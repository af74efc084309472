import { formatWeek } from './teamText';

import { collapseWhitespace } from '@test/text';

it.each([
  ['2027-01-04', '2027-01-10', '4 – 10 January'],
  ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2026-12-21', '2026-12-27', '21 Dec – 27 Dec 2026'],
])('formats the week from %s to %s as "%s"', (fromDate, toDate, expected) => {
  expect(collapseWhitespace(formatWeek({ fromDate, toDate }, '2027-06-01'))).toBe(expected);
});
