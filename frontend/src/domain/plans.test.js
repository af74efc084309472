import {
  getEffectivePlan,
  hasReachedSessionLimit,
  isFeatureLocked,
  listUpgrades,
  RENEWAL_GRACE_MS,
} from './plans';

const planEndsAt = '2027-02-01T00:00:00.000Z';
const END_MS = Date.parse(planEndsAt);

it.each([
  ['pro', END_MS - 1],
  ['free', END_MS],
])('treats Pro as %s at %i', (expectedPlan, nowMs) => {
  expect(getEffectivePlan({ plan: 'pro', planEndsAt }, nowMs)).toBe(expectedPlan);
});

it.each([
  [{ plan: 'pro', planWillRenew: true }, RENEWAL_GRACE_MS - 1, 'pro'],
  [{ plan: 'pro', planWillRenew: true }, RENEWAL_GRACE_MS, 'free'],
  [{ plan: 'pro', isPlanFromProvider: true }, RENEWAL_GRACE_MS - 1, 'pro'],
  [{ plan: 'free', planWillRenew: true }, 0, 'free'],
])('treats %j, %i ms after its end, as %s', (user, elapsedMs, expectedPlan) => {
  expect(getEffectivePlan({ ...user, planEndsAt }, END_MS + elapsedMs)).toBe(expectedPlan);
});

it.each([
  ['free', 'export', true],
  ['pro', 'export', false],
  ['provider', 'export', false],
  ['pro', 'team', true],
  ['provider', 'team', false],
])('on %s, reports %s as locked: %s', (plan, feature, isLocked) => {
  expect(isFeatureLocked({ plan, planEndsAt }, feature, { nowMs: END_MS - 1 })).toBe(isLocked);
});

it.each([
  ['2027-01-31T23:59:59.999Z', false],
  [planEndsAt, true],
])('after a lapse, reports the photos of a session from %s as locked: %s', (startAt, isLocked) => {
  const context = { nowMs: END_MS + 1, session: { startAt } };

  expect(isFeatureLocked({ plan: 'free', planEndsAt }, 'photo', context)).toBe(isLocked);
});

it.each([
  ['free', 9, false],
  ['free', 10, true],
  ['pro', 10, false],
])('on %s with %i sessions, reports the limit as reached: %s', (plan, usedCount, isReached) => {
  expect(hasReachedSessionLimit(plan, usedCount)).toBe(isReached);
});

it.each([
  [{ plan: 'free' }, ['pro', 'provider']],
  [{ plan: 'pro' }, ['provider']],
  [{ plan: 'provider' }, []],
  [{ plan: 'pro', isPlanFromProvider: true }, []],
  [{ plan: 'free', role: 'recipient' }, ['pro']],
  [{ plan: 'free', role: 'viewer' }, ['pro']],
  [{ plan: 'pro', role: 'recipient', provider: { isAdmin: true } }, ['provider']],
])('offers %j the upgrades %j', (user, expectedPlans) => {
  expect(listUpgrades(user.plan, { role: 'worker', ...user })).toEqual(expectedPlans);
});
