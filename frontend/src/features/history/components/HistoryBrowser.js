import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryListHeader } from './HistoryListHeader';
import { HistorySearchBar } from './HistorySearchBar';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { useAccount } from '@/context/AccountContext';
import { useClients } from '@/context/useClients';
import { SessionDayList } from '@/features/sessions/components/SessionDayList';
import { FilterSheet } from '@/features/sessions/filters/FilterSheet';
import { listFilterGroups } from '@/features/sessions/filters/filterGroups';
import { useOwnSessionList } from '@/features/sessions/hooks/useOwnSessionList';

export function HistoryBrowser() {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, summaries = [], openSession } = useOwnSessionList(filters, searchText);
  const groups = listFilterGroups(t, useClients().data ?? []);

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
    return (
      <EmptyState
        icon={SearchX}
        title={t('history.noResults.title')}
        message={t(`history.noResults.${searchText ? 'searchMessage' : 'filterMessage'}`)}
        action={{
          label: t('history.noResults.action'),
          variant: 'secondary',
          onPress: clearCriteria,
        }}
      />
    );
  }

  return (
    <>
      <HistorySearchBar
        searchText={searchText}
        onChangeText={setSearchText}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      <SessionDayList
        ref={listRef}
        summaries={summaries}
        onOpen={openSession}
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
          resultCount={summaries.length}
          onChange={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
