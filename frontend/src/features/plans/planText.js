import { FREE_SESSION_LIMIT } from '@/domain/plans';
import { formatDeviceDate } from '@/locales/format';

/** One line about the plan in effect: its usage, renewal or end. The argument is `usePlan`'s. */
export function describePlanStatus(t, user, { plan, usedCount }) {
  if (plan === 'free' && user.role === 'viewer') return t('plans.status.viewer');
  if (plan === 'free') {
    const usage = { used: usedCount ?? user.sessionCount, limit: FREE_SESSION_LIMIT };
    return t(`plans.status.${usage.used > usage.limit ? 'overLimit' : 'usage'}`, usage);
  }
  if (user.isPlanFromProvider) return t('plans.status.fromProvider');
  if (!user.planEndsAt) return t('plans.status.unlimited');
  const date = formatDeviceDate(user.planEndsAt);
  return t(`plans.status.${user.planWillRenew ? 'renews' : 'ends'}`, { date });
}
