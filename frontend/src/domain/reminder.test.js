import { getReminderTimeMs } from './reminder';
import { HOUR_MS, toInstant } from './time';

const startAt = toInstant(0);

function buildVisit(serviceType, hourCount) {
  return { serviceType, startAt, endAt: toInstant(hourCount * HOUR_MS) };
}

it.each([
  ['a first visit', 'Self-care', null, 5],
  ['a client whose visits are short', 'Self-care', buildVisit('Self-care', 1), 5],
  ['a client whose visits are long', 'Respite', buildVisit('Respite', 8), 10],
  ['a visit after a sleepover', 'Self-care', buildVisit('Sleepover', 9), 5],
  ['a sleepover', 'Sleepover', null, 16],
  ['a typed overnight service', 'overnight respite', null, 16],
  ['a visit after one that reached the cap', 'Meals', buildVisit('Meals', 24), 20],
])('for %s, waits the expected hours', (_, serviceType, previousVisit, expectedHourCount) => {
  expect(getReminderTimeMs({ startAt, serviceType }, previousVisit)).toBe(
    expectedHourCount * HOUR_MS,
  );
});
