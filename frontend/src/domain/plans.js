import { getRecordedAt } from './entryMode';
import { canHaveTeam } from './providers';
import { DAY_MS } from './time';

export const FREE_SESSION_LIMIT = 10;

export const RENEWAL_GRACE_MS = 3 * DAY_MS;

/** Each plan includes the ones before it. */
export const PLANS = Object.freeze(['free', 'pro', 'provider']);

/** The lowest plan that has each paid feature. */
export const PLAN_BY_FEATURE = Object.freeze({
  signature: 'pro',
  photo: 'pro',
  invoice: 'pro',
  export: 'pro',
  sharing: 'pro',
  team: 'provider',
});

/**
 * `user.plan` is as of the last sync, so a device that is offline applies the end date itself. It
 * cannot learn of a renewal either, so it assumes one for `RENEWAL_GRACE_MS`. A member is not told
 * whether their admin's plan renews.
 */
export function getEffectivePlan({ plan, planEndsAt, planWillRenew, isPlanFromProvider }, nowMs) {
  const graceMs = planWillRenew || isPlanFromProvider ? RENEWAL_GRACE_MS : 0;
  return nowMs >= Date.parse(planEndsAt) + graceMs ? 'free' : plan;
}

export function includesPlan(plan, requiredPlan) {
  return PLANS.indexOf(plan) >= PLANS.indexOf(requiredPlan);
}

/** An open `session` keeps its evidence features if it was created before the plan ended. */
export function isFeatureLocked(user, feature, { nowMs, session }) {
  if (session && Date.parse(getRecordedAt(session)) < Date.parse(user.planEndsAt)) return false;
  return !includesPlan(getEffectivePlan(user, nowMs), PLAN_BY_FEATURE[feature]);
}

export function hasReachedSessionLimit(plan, usedCount) {
  return plan === 'free' && usedCount >= FREE_SESSION_LIMIT;
}

/** A member's plan is their provider's to change, and Provider adds nothing without a team. */
export function listUpgrades(plan, user) {
  if (plan !== 'free' && user.isPlanFromProvider) return [];
  const upgrades = PLANS.slice(PLANS.indexOf(plan) + 1);
  return upgrades.filter((upgrade) => upgrade !== 'provider' || canHaveTeam(user));
}
