import { useState } from 'react';

import { useSessionSummaries } from '@/context/useSessions';
import { addDays } from '@/domain/dateRanges';
import { isAwaitingInvoice } from '@/domain/invoices';
import { getDeviceLocalDate } from '@/domain/time';

const RECENT_DAY_COUNT = 90;

/**
 * The client's recent sessions that have no invoice, and those of `sessionIds`, the oldest of which
 * is on `earliestDate`. `showOlderSessions` is absent once the list has no date limit.
 */
export function useLinkableSessions({ clientId, sessionIds, earliestDate }) {
  const [fromDate, setFromDate] = useState(() => {
    const recentDate = addDays(getDeviceLocalDate(Date.now()), -RECENT_DAY_COUNT);
    return earliestDate < recentDate ? earliestDate : recentDate;
  });
  const query = useSessionSummaries({ fromDate });

  return {
    query,
    summaries: (query.data ?? []).filter(
      (summary) =>
        sessionIds.includes(summary.id) ||
        (summary.clientId === clientId && isAwaitingInvoice(summary)),
    ),
    showOlderSessions: fromDate && (() => setFromDate(undefined)),
  };
}
