import { useIsFocused } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientOverview } from '../components/ClientOverview';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useClient } from '@/context/useClients';
import { canEditClient } from '@/domain/providers';
import { useOpenStartSession } from '@/features/plans';
import { SessionDayList } from '@/features/sessions/components/SessionDayList';
import { useOwnSessionList } from '@/features/sessions/hooks/useOwnSessionList';
import { ROUTES } from '@/navigation/routes';

function ClientDetail({ client, navigation }) {
  const { t } = useTranslation();
  const openStartSession = useOpenStartSession();
  const { user } = useAuth();
  const { syncEngine } = useAccount();
  const clientId = client.id;
  const filters = { clientIds: [clientId] };
  const { query, summaries, loadMore, openSession } = useOwnSessionList({ filters });

  const editButton = canEditClient(user, client) && (
    <IconButton
      icon={Pencil}
      label={t('clients.form.editTitle')}
      onPress={() => navigation.navigate(ROUTES.CLIENT_FORM, { clientId })}
    />
  );
  const startButton = !client.archived && (
    <Button
      label={t('sessions.start.title')}
      icon={Play}
      onPress={() => openStartSession(clientId)}
    />
  );
  const emptyState = (
    <EmptyState
      icon={ClipboardList}
      title={t('clients.page.empty.title')}
      message={t('clients.page.empty.message')}
    />
  );

  return (
    <Screen
      title={t('clients.page.title')}
      headerAction={editButton}
      footer={startButton}
      isScrollable={false}
    >
      <SessionDayList
        summaries={summaries}
        onOpen={openSession}
        onEndReached={loadMore}
        onRefresh={syncEngine.syncNow}
        ListHeaderComponent={
          <ClientOverview
            client={client}
            onExport={() => navigation.navigate(ROUTES.EXPORT_SESSIONS, filters)}
            hasSessions={summaries.length > 0}
          />
        }
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      />
    </Screen>
  );
}

export function ClientDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const clientQuery = useClient(route.params.clientId);
  const isDeleted = clientQuery.data === null;
  const isFocused = useIsFocused();

  // The form above this screen, or another device, can delete the client.
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  if (clientQuery.data) return <ClientDetail client={clientQuery.data} navigation={navigation} />;
  return (
    <Screen title={t('clients.page.title')}>
      <QueryContent query={clientQuery}>{() => <Skeleton />}</QueryContent>
    </Screen>
  );
}
