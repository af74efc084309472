import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { groupUninvoicedSummaries } from '@/domain/attention';
import { addDays } from '@/domain/dateRanges';
import { usePlanLock } from '@/features/plans';
import { QUERY_KEYS } from '@/services/queryKeys';

// Home reads a fixed window, so that its cost is constant. History lists the older ones too.
const RECENT_DAY_COUNT = 45;

/** Each client's recent sessions that wait for an invoice. None on a plan that cannot link one. */
export function useUninvoicedGroups(today) {
  const { sessionStore } = useAccount();
  const { isLocked } = usePlanLock('invoice');
  const range = { fromDate: addDays(today, -RECENT_DAY_COUNT), toDate: today };
  const { data = [] } = useQuery({
    queryKey: [...QUERY_KEYS.sessionLists, 'uninvoiced', range],
    queryFn: async () =>
      groupUninvoicedSummaries(
        await sessionStore.listSummaries(range),
        await sessionStore.listInvoicedClientIds(),
      ),
    staleTime: Infinity,
  });

  return isLocked ? [] : data;
}
