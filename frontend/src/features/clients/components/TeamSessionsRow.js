import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { canManageClient } from '@/domain/providers';
import { ROUTES } from '@/navigation/routes';

/** For the admin, whose device holds only their own sessions with a provider's client. */
export function TeamSessionsRow({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAuth();
  const params = { scope: 'provider', title: client.name, fixedFilter: { clientIds: [client.id] } };

  return (
    client.providerId &&
    canManageClient(user, client) && (
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('clients.team.sessions')}
          subtitle={t('clients.team.sessionsHint')}
          onPress={() => navigation.navigate(ROUTES.REMOTE_SESSIONS, params)}
        />
      </RowGroup>
    )
  );
}
