import { useOpenSessions, useSessionCount, useSessionSummaries } from '@/context/useSessions';
import { getWeekRange } from '@/domain/dateRanges';
import { calculateTotals, summariseSession } from '@/domain/sessionSummary';
import { combineQueries } from '@/features/sessions/combineQueries';
import { useClientsByRecency } from '@/features/sessions/hooks/useClientsByRecency';

/** A query of everything that Home shows on `today`, a local date. */
export function useHomeData(today) {
  const queries = [
    useClientsByRecency(),
    useOpenSessions(),
    useSessionSummaries(getWeekRange(today)),
    useSessionCount(),
  ];

  return combineQueries(queries, (clients, openSessions, weekSummaries, storedCount) => {
    const openSummaries = openSessions.map(summariseSession);
    const finalisedToday = weekSummaries.filter(
      ({ status, localDate }) => status === 'finalised' && localDate === today,
    );

    return {
      isEmpty: clients.length === 0 && storedCount === 0,
      clients,
      activeSummaries: openSummaries.filter(({ status }) => status === 'active'),
      endedSummaries: openSummaries.filter(({ status }) => status === 'ended'),
      finalisedToday,
      weekTotals: calculateTotals(weekSummaries),
    };
  });
}
