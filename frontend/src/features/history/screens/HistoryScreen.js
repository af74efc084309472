import FileDown from 'lucide-react-native/icons/file-down';
import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryBrowser } from '../components/HistoryBrowser';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { SearchListSkeleton, Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useSessionCount } from '@/context/useSessions';
import { useSyncStatus } from '@/context/useSyncStatus';
import { isProviderAdmin } from '@/domain/providers';
import { IncidentsButton } from '@/features/incidents';
import { useOpenStartSession } from '@/features/plans';
import { RestoreProgress } from '@/features/sessions/components/RestoreProgress';
import { ROUTES } from '@/navigation/routes';

const NO_FILTERS = {};

function EmptyHistory({ onStart }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { restore } = useSyncStatus();

  return restore ? (
    <>
      <RestoreProgress />
      <Skeleton />
    </>
  ) : (
    <EmptyState
      icon={History}
      title={t('history.empty.title')}
      message={t('history.empty.message', { context: isProviderAdmin(user) && 'admin' })}
      action={{ label: t('sessions.start.title'), icon: Play, onPress: onStart }}
    />
  );
}

/** The optional param `filters` replaces the filters each time that it is passed. */
export function HistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const openStartSession = useOpenStartSession();
  const countQuery = useSessionCount();
  const hasSessions = countQuery.data > 0;
  const requestedFilters = route.params?.filters ?? NO_FILTERS;
  const [choice, setChoice] = useState(null);
  const filters = choice?.requestedFilters === requestedFilters ? choice.filters : requestedFilters;
  const setFilters = (nextFilters) => setChoice({ requestedFilters, filters: nextFilters });

  // An export takes one funding type, and has no filter for status or score.
  function openExport() {
    const { fromDate, toDate, clientIds, fundingTypes = [] } = filters;
    const fundingType = fundingTypes.length === 1 ? fundingTypes[0] : undefined;
    navigation.navigate(ROUTES.EXPORT_SESSIONS, { fromDate, toDate, clientIds, fundingType });
  }

  const exportButton = hasSessions && (
    <IconButton icon={FileDown} label={t('export.open')} color="primary" onPress={openExport} />
  );

  return (
    <Screen
      title={t('history.title')}
      headerAction={
        <Row gap="xs">
          <IncidentsButton />
          {exportButton}
        </Row>
      }
      isScrollable={!hasSessions}
      onRefresh={syncEngine.syncNow}
    >
      <QueryContent query={countQuery} skeleton={<SearchListSkeleton />}>
        {() =>
          hasSessions ? (
            <HistoryBrowser filters={filters} setFilters={setFilters} />
          ) : (
            <EmptyHistory onStart={openStartSession} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
