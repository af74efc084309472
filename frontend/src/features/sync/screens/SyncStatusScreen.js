import { useMutation } from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SyncItemCard } from '../components/SyncItemCard';
import { SyncSummary } from '../components/SyncSummary';
import { getSyncCondition } from '../syncCondition';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { listContentStyle, Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { RestoreProgress } from '@/features/sessions/components/RestoreProgress';
import { ROUTES } from '@/navigation/routes';

function listFailedFirst(items) {
  const isFailed = (item) => item.syncState === 'failed';
  return [...items.filter(isFailed), ...items.filter((item) => !isFailed(item))];
}

export function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const { needsSignIn } = useAuth();
  const { syncEngine } = useAccount();
  const status = useSyncStatus();
  const refreshControl = useRefreshControl(syncEngine.syncNow);
  const retry = useMutation({ mutationFn: () => syncEngine.retryAll() });
  const condition = getSyncCondition(status, needsSignIn);
  const hasItems = status.unsyncedCount > 0;
  const isSummaryAlone = !hasItems && !status.restore;

  const action = needsSignIn
    ? { label: t('sync.signIn'), icon: LogIn, onPress: () => navigation.navigate(ROUTES.SIGN_IN) }
    : {
        label: t(status.failedCount > 0 ? 'sync.retryAll' : 'sync.syncNow'),
        icon: RefreshCw,
        isLoading: retry.isPending,
        onPress: retry.mutate,
      };
  const footer = (
    <>
      {retry.error && <ErrorBanner error={retry.error} />}
      <Button {...action} />
    </>
  );

  const header = (
    <Column gap="md">
      <SyncSummary condition={condition} status={status} />
      <RestoreProgress />
      {hasItems && (
        <SectionHeader
          title={t('sync.queueTitle')}
          detail={t('sync.itemCount', { count: status.unsyncedCount })}
        />
      )}
    </Column>
  );

  return (
    <Screen
      title={t('sync.title')}
      footer={footer}
      isScrollable={isSummaryAlone}
      onRefresh={syncEngine.syncNow}
    >
      {isSummaryAlone ? (
        <SyncSummary condition={condition} status={status} isAlone />
      ) : (
        <FlatList
          data={listFailedFirst(status.items)}
          renderItem={({ item }) => <SyncItemCard item={item} />}
          ListHeaderComponent={header}
          contentContainerStyle={listContentStyle}
          refreshControl={refreshControl}
        />
      )}
    </Screen>
  );
}
