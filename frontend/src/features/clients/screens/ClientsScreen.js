import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ClientList } from '../components/ClientList';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { listContentStyle, Screen } from '@/components/Screen';
import { SearchListSkeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useAuth } from '@/context/AuthContext';
import { useClients } from '@/context/useClients';
import { ROUTES } from '@/navigation/routes';

export function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const clientsQuery = useClients();

  const addAction = {
    label: t('clients.add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.CLIENT_FORM),
  };
  // An empty list has its own Add button, and a recipient has a single client.
  const hasHeaderAction =
    user.role !== 'recipient' && clientsQuery.data?.some((client) => !client.archived);
  const emptyTextKey = clientsQuery.data?.length > 0 ? 'clients.allArchived' : 'clients.empty';
  const skeleton = (
    <Column style={listContentStyle}>
      <SearchListSkeleton hasBadges={false} />
    </Column>
  );

  return (
    <Screen
      title={t('clients.title')}
      headerAction={hasHeaderAction && <IconButton {...addAction} color="primary" isOutlined />}
      isScrollable={false}
    >
      <QueryContent query={clientsQuery} skeleton={skeleton}>
        {(clients) => (
          <ClientList
            clients={clients}
            emptyState={
              <EmptyState
                icon={Users}
                title={t(`${emptyTextKey}.title`)}
                message={t(`${emptyTextKey}.message`)}
                action={addAction}
              />
            }
            onOpenClient={(clientId) => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
