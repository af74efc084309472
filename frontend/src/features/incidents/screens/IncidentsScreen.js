import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { NoReportBanner } from '../components/NoReportBanner';
import { useIncidentList } from '../hooks/useIncidentList';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { listContentStyle, Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useRefreshControl } from '@/components/useRefreshControl';
import { IncidentRow } from '@/features/sessions/incidents/IncidentRow';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';

/** Every incident of `scope` (`own` or `provider`), those of discarded sessions included. */
export function IncidentsScreen({ route }) {
  const { t } = useTranslation();
  const { scope } = route.params;
  const query = useIncidentList(scope);
  const refreshControl = useRefreshControl(query.refetch);
  const records = query.data ?? [];

  const emptyState = (
    <EmptyState
      icon={ClipboardPen}
      title={t('incidents.list.empty.title')}
      message={t('incidents.list.empty.message', { context: scope })}
    />
  );
  const header = records.length > 0 && (
    <Column gap="md">
      {scope === 'provider' && <StaleDataBanner query={query} />}
      <NoReportBanner />
    </Column>
  );
  const footer = query.hasNextPage && (
    <Column gap="md">
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      <Button
        label={t('incidents.list.more')}
        variant="secondary"
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </Column>
  );

  return (
    <Screen title={t('incidents.list.title')} isScrollable={false}>
      <FlatList
        data={records}
        renderItem={({ item }) => (
          <RowGroup>
            <IncidentRow record={item} scope={scope} showsNames />
          </RowGroup>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<RowsSkeleton rowCounts={[1, 1, 1]} />}>
            {() => emptyState}
          </QueryContent>
        }
        ListFooterComponent={footer}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
