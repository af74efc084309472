import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { createRemoteSessionSource } from '../remoteSessionSource';

import { ExportView } from './ExportView';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { AccessEndedScreen } from '@/features/sessions/remote/AccessEndedScreen';
import { SignedOutScreen } from '@/features/sessions/remote/SignedOutScreen';
import { useSharedClients } from '@/features/sessions/remote/useSharedClients';

/** Exports the sessions that others share with the account. */
export function SharedExport({ initialFilter }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { needsSignIn } = useAuth();
  const query = useSharedClients();
  const sharedIds = query.data?.clients.map(({ id }) => id);

  if (needsSignIn) return <SignedOutScreen title={t('export.title')} scope="shared" />;
  if (sharedIds && initialFilter.clientIds?.some((id) => !sharedIds.includes(id))) {
    return <AccessEndedScreen scope="shared" />;
  }
  if (sharedIds?.length > 0) {
    const source = createRemoteSessionSource(account, 'shared');
    return <ExportView source={source} initialFilter={initialFilter} />;
  }
  return (
    <Screen title={t('export.title')} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCounts={[3, 1, 2]} />}>
        {() => (
          <EmptyState
            icon={FileDown}
            title={t('shared.emptyExport.title')}
            message={t('shared.emptyExport.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
