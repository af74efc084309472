import { useSummaryPage } from '@/context/useSessions';
import { addDays } from '@/domain/dateRanges';
import { useToday } from '@/features/sessions/hooks/useToday';

// Prices are reviewed every year, so an older rate would be a wrong suggestion.
const REMEMBERED_DAY_COUNT = 365;

/** A query of the client's summaries that billing suggestions are drawn from. */
export function useBillingHistory(clientId) {
  const filters = { clientIds: [clientId], fromDate: addDays(useToday(), -REMEMBERED_DAY_COUNT) };
  return useSummaryPage({ filters }, { select: (page) => page.summaries });
}
