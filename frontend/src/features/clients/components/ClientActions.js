import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { canManageClient } from '@/domain/providers';
import { LockBadge, usePlanLock } from '@/features/plans';
import { ROUTES } from '@/navigation/routes';

export function ClientActions({ client, hasSessions, onExport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManageClient(useAuth().user, client);
  const { isLocked } = usePlanLock('sharing');

  // An admin's device holds only their own sessions with a provider's client.
  function openTeamSessions() {
    const fixedFilter = { clientIds: [client.id] };
    navigation.navigate(ROUTES.REMOTE_SESSIONS, {
      scope: 'provider',
      title: client.name,
      fixedFilter,
    });
  }

  // It opens on the Free plan too, so that access can still be revoked after a plan has lapsed.
  const openSharing = () => navigation.navigate(ROUTES.SHARING, { clientId: client.id });

  return (
    (hasSessions || canManage) && (
      <RowGroup>
        {canManage && client.providerId && (
          <ListRow
            icon={Users}
            title={t('clients.team.sessions')}
            subtitle={t('clients.team.sessionsHint')}
            onPress={openTeamSessions}
          />
        )}
        {hasSessions && <ListRow icon={FileDown} title={t('export.open')} onPress={onExport} />}
        {canManage && (
          <ListRow
            icon={Share2}
            title={t('sharing.title')}
            subtitle={t('sharing.entry')}
            trailing={isLocked ? <LockBadge feature="sharing" /> : undefined}
            onPress={openSharing}
          />
        )}
      </RowGroup>
    )
  );
}
