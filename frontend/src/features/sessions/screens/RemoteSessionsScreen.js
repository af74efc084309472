import FileDown from 'lucide-react-native/icons/file-down';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppliedFilters } from '../filters/AppliedFilters';
import { FilterSheet } from '../filters/FilterSheet';
import { NoMatchingSessions } from '../filters/NoMatchingSessions';
import { SessionSearchBar } from '../filters/SessionSearchBar';
import { AccessEndedScreen } from '../remote/AccessEndedScreen';
import { RemoteSessionList } from '../remote/RemoteSessionList';
import { StaleDataBanner } from '../remote/StaleDataBanner';
import { useRemoteSessions, useRemoteSessionTotals } from '../remote/useRemoteSessions';
import { useSessionCriteria } from '../remote/useSessionCriteria';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ROUTES } from '@/navigation/routes';
import { isForbidden } from '@/services/api/apiErrors';
import { pickExportFilter } from '@/services/exports/exportsApi';
import { spacing } from '@/theme';

/**
 * Lists sessions that others recorded. Route params: `title`, `scope` (`shared` or `provider`), and
 * optionally `description`, `fixedFilter` (search fields that the user cannot change),
 * `initialFilters` (those that they can, such as the dates) and `clients` (to filter by).
 */
export function RemoteSessionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { title, description, scope } = route.params;
  const criteria = useSessionCriteria(route.params);
  const { search, filters, groups, setFilters } = criteria;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useRemoteSessions(search);
  const totalsQuery = useRemoteSessionTotals(search, { enabled: isSheetOpen });

  if (isForbidden(query.error)) return <AccessEndedScreen scope={scope} />;

  // An export has no compliance filter, so it would hold more sessions than this list.
  const exportButton = !search.compliance && (
    <IconButton
      icon={FileDown}
      label={t('shared.sessions.export')}
      color="primary"
      onPress={() => navigation.navigate(ROUTES.EXPORT_SESSIONS, pickExportFilter(search))}
    />
  );
  const header = (
    <Column gap="xs" style={styles.header}>
      <AppliedFilters filters={filters} groups={groups} onChange={setFilters} />
      {description && (
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
      )}
      <StaleDataBanner query={query} />
    </Column>
  );
  const empty = criteria.hasCriteria ? (
    <NoMatchingSessions searchText={search.query} onClear={criteria.clearCriteria} />
  ) : (
    <EmptyState
      icon={History}
      title={t('shared.sessions.empty.title')}
      message={t('shared.sessions.empty.message')}
    />
  );

  return (
    <Screen title={title} headerAction={exportButton} isScrollable={false}>
      <SessionSearchBar
        searchText={criteria.searchText}
        onChangeText={criteria.setSearchText}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      <RemoteSessionList query={query} search={search} header={header} empty={empty} />
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          groups={groups}
          resultCount={totalsQuery.data?.matchCount}
          onChange={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
