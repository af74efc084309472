import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { getSessionRoute } from '../sessionRoutes';

import { useSessionSummaries } from '@/context/useSessions';
import { filterSummaries } from '@/domain/sessionFilters';

/**
 * The account's own summaries that match `filters` (keep its identity stable) and `searchText`.
 * `summaries` is undefined until `query` has loaded.
 */
export function useOwnSessionList(filters, searchText) {
  const navigation = useNavigation();
  // A list behind another screen would otherwise read the whole history on every autosave.
  const query = useSessionSummaries({ query: searchText }, { enabled: useIsFocused() });
  const { data } = query;

  return {
    query,
    summaries: useMemo(() => data && filterSummaries(data, filters), [data, filters]),
    openSession: useCallback(
      (summary) => navigation.navigate(...getSessionRoute(summary)),
      [navigation],
    ),
  };
}
