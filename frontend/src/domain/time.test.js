import { getElapsedMs, getLocalParts, hasReachedDurationCap, HOUR_MS } from './time';

const START_AT = '2027-01-11T22:00:00.000Z';
const START_MS = Date.parse(START_AT);

it('reads local parts from the stored offset', () => {
  expect(getLocalParts('2027-06-30T22:00:00.000Z', 600)).toEqual({
    year: 2027,
    month: 7,
    day: 1,
    weekday: 4,
    hour: 8,
    minute: 0,
  });
});

it.each([
  [2, 2],
  [-1, 0],
  [30, 24],
])('reports %d hours after the start as %d hours elapsed', (hours, expectedHours) => {
  expect(getElapsedMs(START_AT, START_MS + hours * HOUR_MS)).toBe(expectedHours * HOUR_MS);
});

it('reaches the duration cap at exactly 24 hours', () => {
  expect(hasReachedDurationCap(START_AT, START_MS + 24 * HOUR_MS - 1)).toBe(false);
  expect(hasReachedDurationCap(START_AT, START_MS + 24 * HOUR_MS)).toBe(true);
});
