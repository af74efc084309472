import { useOpenSessions, useSessionCount, useSessionSummaries } from '@/context/useSessions';
import { useSyncStatus } from '@/context/useSyncStatus';
import { getWeekRange } from '@/domain/dateRanges';
import { calculateTotals, summariseSession } from '@/domain/sessionSummary';
import { combineQueries } from '@/features/sessions/combineQueries';
import { useClientsByRecency } from '@/features/sessions/hooks/useClientsByRecency';

/**
 * A query of everything that Home shows on `today`, a local date. On a new device it has no data
 * until the first pull has shown whether the account is empty.
 */
export function useHomeData(today) {
  const { isAwaitingFirstPull } = useSyncStatus();
  const queries = [
    useClientsByRecency(),
    useOpenSessions(),
    useSessionSummaries(getWeekRange(today)),
    useSessionCount(),
  ];

  return combineQueries(queries, (clients, openSessions, weekSummaries, storedCount) => {
    const isEmpty = clients.length === 0 && storedCount === 0;
    if (isEmpty && isAwaitingFirstPull) return undefined;

    const openSummaries = openSessions.map(summariseSession);
    const finalisedToday = weekSummaries.filter(
      ({ status, localDate }) => status === 'finalised' && localDate === today,
    );

    return {
      isEmpty,
      clients,
      activeSummaries: openSummaries.filter(({ status }) => status === 'active'),
      endedSummaries: openSummaries.filter(({ status }) => status === 'ended'),
      finalisedToday,
      weekTotals: calculateTotals(weekSummaries),
    };
  });
}
