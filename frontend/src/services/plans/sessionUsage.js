import { isDiscarded } from '../sessions/sessionStatus';

import { DomainError } from '@/domain/errors';
import { getEffectivePlan, hasReachedSessionLimit } from '@/domain/plans';

/**
 * The sessions that count towards the Free limit. The device's count lacks those not yet restored;
 * the server's lacks unsynced sessions and still has those discarded since.
 */
export async function countUsedSessions(sessionStore, serverCount) {
  const discardedCount = (await sessionStore.listUnsyncedSummaries()).filter(isDiscarded).length;
  return Math.max(await sessionStore.getSessionCount(), serverCount - discardedCount);
}

/** Rejects with `plan_limit` when the plan has no session left. */
export async function assertSessionAllowed(sessionStore, user) {
  const usedCount = await countUsedSessions(sessionStore, user.sessionCount);
  if (hasReachedSessionLimit(getEffectivePlan(user, Date.now()), usedCount)) {
    throw new DomainError('plan_limit');
  }
}
