import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useClientsByRecency } from '../hooks/useClientsByRecency';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { Placeholder, RowsSkeleton } from '@/components/Skeleton';
import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

function findInitialClient(clients, clientId, role) {
  if (role === 'recipient') return clients.find((client) => client.isSelf) ?? clients[0];
  return clients.length === 1 ? clients[0] : clients.find((client) => client.id === clientId);
}

/** Renders the screen `children({clients, initialClient})` once the account has a client. */
export function ClientsLoader({ title, clientId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAuth().user;
  const query = useClientsByRecency();

  if (query.data?.length > 0) {
    const initialClient = findInitialClient(query.data, clientId, role);
    return children({ clients: query.data, initialClient });
  }

  const skeleton = (
    <RowsSkeleton rowCounts={[3, 2]}>
      <Placeholder width="30%" height={18} />
    </RowsSkeleton>
  );
  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={Users}
            title={t('sessions.start.empty.title')}
            message={t('sessions.start.empty.message')}
            action={{
              label: t('sessions.addClient'),
              icon: Plus,
              onPress: () => navigation.navigate(ROUTES.CLIENT_FORM),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
