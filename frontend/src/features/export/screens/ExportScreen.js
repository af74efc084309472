import FileDown from 'lucide-react-native/icons/file-down';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { ExportView } from '../components/ExportView';
import { SharedExport } from '../components/SharedExport';
import { createRemoteSessionSource } from '../remoteSessionSource';
import { createOwnSessionSource } from '../sessionSource';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useSessionCount } from '@/context/useSessions';
import { useSyncStatus } from '@/context/useSyncStatus';
import { useOpenStartSession } from '@/features/plans';
import { RestoreProgress } from '@/features/sessions/components/RestoreProgress';
import { getPresetRange } from '@/features/sessions/filters/datePresets';
import { useToday } from '@/features/sessions/hooks/useToday';

function OwnExport({ initialFilter }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { restore } = useSyncStatus();
  const openStartSession = useOpenStartSession();
  const countQuery = useSessionCount();

  if (countQuery.data === 0 && !restore) {
    return (
      <Screen title={t('export.title')} onRefresh={account.syncEngine.syncNow}>
        <EmptyState
          icon={FileDown}
          title={t('export.empty.title')}
          message={t('export.empty.message')}
          action={{ label: t('sessions.start.title'), icon: Play, onPress: openStartSession }}
        />
      </Screen>
    );
  }
  return (
    <ExportView
      source={createOwnSessionSource(account)}
      initialFilter={initialFilter}
      notice={restore && <RestoreProgress />}
    />
  );
}

/** Route params, if any, are the initial ExportFilter. Its `scope` selects whose sessions. */
export function ExportScreen({ route }) {
  const account = useAccount();
  const { role } = useAuth().user;
  const today = useToday();
  const defaultScope = role === 'viewer' ? 'shared' : 'own';
  const { scope = defaultScope, ...filter } = route.params ?? getPresetRange('thisMonth', today);

  if (scope === 'own') return <OwnExport initialFilter={filter} />;
  if (scope === 'shared') return <SharedExport initialFilter={filter} />;
  return <ExportView source={createRemoteSessionSource(account, scope)} initialFilter={filter} />;
}
