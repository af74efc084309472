import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { getSessionRoute } from '../sessionRoutes';

import { useClients } from '@/context/useClients';
import { useSummaryPage } from '@/context/useSessions';

const PAGE_SIZE = 30;
const EMPTY_PAGE = { summaries: [], hasMore: false };

/**
 * The account's newest summaries that match `filters` and `searchText`. It reads at least `minCount` of
 * them, and `loadMore` extends them.
 */
export function useOwnSessionList({ filters, searchText, minCount = PAGE_SIZE }) {
  const navigation = useNavigation();
  const { data: clients = [] } = useClients();
  const [requestedCount, setRequestedCount] = useState(0);
  const search = searchText && {
    query: searchText,
    clientNameById: Object.fromEntries(clients.map(({ id, name }) => [id, name])),
  };
  // A list behind another screen would otherwise be read again on every autosave.
  const query = useSummaryPage(
    { filters, ...search, minCount: Math.max(minCount, requestedCount) },
    { enabled: useIsFocused() },
  );
  const { summaries, hasMore } = query.data ?? EMPTY_PAGE;

  function loadMore() {
    if (hasMore) setRequestedCount(summaries.length + PAGE_SIZE);
  }

  return {
    query,
    summaries,
    hasMore,
    loadMore,
    openSession: useCallback(
      (summary) => navigation.navigate(...getSessionRoute(summary)),
      [navigation],
    ),
  };
}
