import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { StartSessionForm } from '../components/StartSessionForm';
import { useClientsByRecency } from '../hooks/useClientsByRecency';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

function findInitialClient(clients, clientId, role) {
  if (role === 'recipient') return clients.find((client) => client.isSelf) ?? clients[0];
  return clients.length === 1 ? clients[0] : clients.find((client) => client.id === clientId);
}

export function StartSessionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { role } = useAuth().user;
  const query = useClientsByRecency();

  if (query.data?.length > 0) {
    const initialClient = findInitialClient(query.data, route.params?.clientId, role);
    return <StartSessionForm clients={query.data} initialClient={initialClient} />;
  }

  return (
    <Screen title={t('sessions.start.title')}>
      <QueryContent query={query}>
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
