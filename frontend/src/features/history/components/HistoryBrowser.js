import { useScrollToTop } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryListHeader } from './HistoryListHeader';

import { QueryContent } from '@/components/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { useClients } from '@/context/useClients';
import { SessionDayList } from '@/features/sessions/components/SessionDayList';
import { FilterSheet } from '@/features/sessions/filters/FilterSheet';
import { NoMatchingSessions } from '@/features/sessions/filters/NoMatchingSessions';
import { SessionSearchBar } from '@/features/sessions/filters/SessionSearchBar';
import { listFilterGroups } from '@/features/sessions/filters/filterGroups';
import { useOwnSessionList } from '@/features/sessions/hooks/useOwnSessionList';

// The filter sheet counts matches up to this many, so that it never reads a whole history for it.
const MAX_COUNTED_MATCHES = 200;

export function HistoryBrowser({ filters, setFilters }) {
  const { t } = useTranslation();
  const { sessionStore, syncEngine } = useAccount();
  const [searchText, setSearchText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, summaries, hasMore, loadMore, openSession } = useOwnSessionList({
    filters,
    searchText,
    minCount: isSheetOpen ? MAX_COUNTED_MATCHES : undefined,
  });
  const groups = listFilterGroups(t, useClients().data ?? []);

  // Starts on focus, and takes seconds in a long history. The search itself reports a failure.
  const indexLoad = useMutation({ mutationFn: () => sessionStore.loadSearchIndex() });
  const isAwaitingIndex = searchText !== '' && indexLoad.isPending && query.isPlaceholderData;

  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters, searchText]);

  function clearCriteria() {
    setSearchText('');
    setFilters({});
  }

  function renderNoResults() {
    if (isAwaitingIndex) return <Skeleton />;
    return <NoMatchingSessions searchText={searchText} onClear={clearCriteria} />;
  }

  return (
    <>
      <SessionSearchBar
        searchText={searchText}
        onChangeText={setSearchText}
        onFocus={() => indexLoad.mutate()}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      <SessionDayList
        ref={listRef}
        summaries={isAwaitingIndex ? [] : summaries}
        onOpen={openSession}
        onEndReached={loadMore}
        onRefresh={syncEngine.syncNow}
        ListHeaderComponent={
          <HistoryListHeader filters={filters} groups={groups} onChange={setFilters} />
        }
        ListEmptyComponent={<QueryContent query={query}>{renderNoResults}</QueryContent>}
      />
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          groups={groups}
          resultCount={hasMore ? undefined : summaries.length}
          onChange={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
