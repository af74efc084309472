import { useNavigation } from '@react-navigation/native';

import { usePlanValue } from './usePlan';

import { useAuth } from '@/context/AuthContext';
import { isFeatureLocked } from '@/domain/plans';
import { ROUTES } from '@/navigation/routes';

/**
 * Locks `feature`, a key of PLAN_BY_FEATURE. `session` is the open session that would get the
 * evidence. `isExempt` is for what is shared with a viewer, which needs no plan.
 */
export function usePlanLock(feature, { session, isExempt = false } = {}) {
  const navigation = useNavigation();
  const { user } = useAuth();

  function isLockedFor(account, nowMs) {
    return !isExempt && isFeatureLocked(account, feature, { nowMs, session });
  }

  function openPlans() {
    navigation.navigate(ROUTES.PLANS, { reason: feature });
  }

  /** Runs `action`, or opens Plans instead while the feature is locked. */
  function runIfUnlocked(action) {
    return isLockedFor(user, Date.now()) ? openPlans() : action();
  }

  return { isLocked: usePlanValue(isLockedFor), openPlans, runIfUnlocked };
}
