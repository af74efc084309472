import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatFileSize,
  formatRange,
  formatTime,
  formatTimer,
  formatTimeRange,
} from './format';

import { MINUTE_MS } from '@/domain/time';
import { collapseWhitespace } from '@test/text';

it('formats a date with its day first', () => {
  expect(collapseWhitespace(formatDate('2027-01-11'))).toBe('11 Jan 2027');
});

it.each([
  ['2027-06-30T22:00:00.000Z', 600, '8:00 am'],
  ['2027-01-11T13:05:00.000Z', 660, '12:05 am'],
  ['2027-01-11T01:30:00.000Z', 630, '12:00 pm'],
])('formats %s at offset %i as %s', (instant, utcOffsetMin, expected) => {
  expect(collapseWhitespace(formatTime(instant, utcOffsetMin))).toBe(expected);
});

it.each([
  ['one period', '2027-01-10T22:02:00.000Z', '2027-01-11T00:05:00.000Z', 660, '9:02 – 11:05 am'],
  [
    'two periods',
    '2027-01-11T00:00:00.000Z',
    '2027-01-11T02:00:00.000Z',
    660,
    '11:00 am – 1:00 pm',
  ],
  [
    'two dates and offsets',
    '2027-04-03T11:00:00.000Z',
    '2027-04-03T20:00:00.000Z',
    600,
    'Sat 3 Apr, 10:00 pm – Sun 4 Apr, 6:00 am',
  ],
])('formats a time range over %s', (_, startAt, endAt, endUtcOffsetMin, expected) => {
  const range = formatTimeRange({ startAt, startUtcOffsetMin: 660, endAt, endUtcOffsetMin });

  expect(collapseWhitespace(range)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [120, '2 h'],
  [123, '2 h 3 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(collapseWhitespace(formatDuration(minutes * MINUTE_MS))).toBe(expected);
});

it('formats a timer without rounding up', () => {
  expect(formatTimer(39 * MINUTE_MS + 12_999)).toBe('0:39:12');
});

it.each([
  [1, '1 KB'],
  [1024 ** 2, '1.0 MB'],
  [2.5 * 1024 ** 3, '2.5 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(collapseWhitespace(formatFileSize(sizeBytes))).toBe(expected);
});

describe('line breaks', () => {
  const BREAK_OPPORTUNITY = / |(?<=–)\u00a0/;
  const startAt = '2027-01-11T00:00:00.000Z';
  const endAt = '2027-01-11T02:00:00.000Z';

  it.each([
    [['Mon 11 Jan 2027'], formatDate('2027-01-11', 'weekday')],
    [['Monday', '11 January'], formatDate('2027-01-11', 'heading')],
    [['11 Jan 2027,', '11:00 am'], formatDateTime(startAt, 660)],
    [
      ['4 Jan 2027 –', '8 Jan 2027'],
      formatRange(formatDate('2027-01-04'), formatDate('2027-01-08')),
    ],
    [
      ['11:00 am – 1:00 pm'],
      formatTimeRange({ startAt, startUtcOffsetMin: 660, endAt, endUtcOffsetMin: 660 }),
    ],
    [['2 h 3 min'], formatDuration(123 * MINUTE_MS)],
    [['1.0 MB'], formatFileSize(1024 ** 2)],
  ])('never wraps inside a part of %j', (expectedParts, text) => {
    expect(text.split(BREAK_OPPORTUNITY).map(collapseWhitespace)).toEqual(expectedParts);
  });
});
