import { FREE_SESSION_LIMIT } from '@/domain/plans';
import { getDeviceLocalDate } from '@/domain/time';
import { formatDate } from '@/locales/format';

export function formatPlanEnd({ planEndsAt }) {
  return formatDate(getDeviceLocalDate(Date.parse(planEndsAt)));
}

/** One line about the plan in effect: its usage, renewal or end. The argument is `usePlan`'s. */
export function describePlanStatus(t, user, { plan, usedCount }) {
  if (plan === 'free' && user.role === 'viewer') return t('plans.status.viewer');
  if (plan === 'free') {
    const usage = { used: usedCount ?? user.sessionCount, limit: FREE_SESSION_LIMIT };
    return t(`plans.status.${usage.used > usage.limit ? 'overLimit' : 'usage'}`, usage);
  }
  if (user.isPlanFromProvider) return t('plans.status.fromProvider');
  if (!user.planEndsAt) return t('plans.status.unlimited');
  return t(`plans.status.${user.planWillRenew ? 'renews' : 'ends'}`, { date: formatPlanEnd(user) });
}
