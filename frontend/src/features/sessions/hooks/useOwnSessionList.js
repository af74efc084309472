import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { getSessionRoute } from '../sessionRoutes';

import { useSummaryPage } from '@/context/useSessions';

const PAGE_SIZE = 30;
const EMPTY_PAGE = { summaries: [], hasMore: false };

/**
 * The account's newest summaries that match `filters` and `searchText`. `loadMore` extends them,
 * and `loadsAll` reads every match.
 */
export function useOwnSessionList({ filters, searchText, loadsAll }) {
  const navigation = useNavigation();
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  // A list behind another screen would otherwise be read again on every autosave.
  const query = useSummaryPage(
    { filters, query: searchText, minCount: loadsAll ? undefined : minCount },
    { enabled: useIsFocused() },
  );
  const { summaries, hasMore } = query.data ?? EMPTY_PAGE;

  function loadMore() {
    if (hasMore) setMinCount(summaries.length + PAGE_SIZE);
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
