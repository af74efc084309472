import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SessionDayList } from '../components/SessionDayList';

import { useOpenRemoteSession } from './useRemoteSessions';

import { ErrorBanner } from '@/components/ErrorBanner';
import { QueryContent } from '@/components/QueryContent';
import { spacing, useTheme } from '@/theme';

const NO_SUMMARIES = [];

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  }
  return (
    query.hasNextPage && (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('shared.sessions.loadingMore')}
        color={colors.primary}
        style={styles.spinner}
      />
    )
  );
}

/** The pages of `query`, which is `useRemoteSessions(search)`, loaded as the user scrolls. */
export function RemoteSessionList({ query, search, header, empty }) {
  const openSession = useOpenRemoteSession(search.scope);
  const listRef = useRef(null);
  const searchKey = JSON.stringify(search);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  async function loadNextPage() {
    if (!query.hasNextPage) return;
    // Fetching a page would cancel a running refetch, and lose the change that started it.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
  }

  return (
    <SessionDayList
      ref={listRef}
      summaries={query.data ?? NO_SUMMARIES}
      showsWorker
      onOpen={openSession}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryContent query={query}>{() => empty}</QueryContent>}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
