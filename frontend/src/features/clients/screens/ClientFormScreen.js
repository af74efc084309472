import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { ClientFields } from '../components/ClientFields';
import { useClientForm } from '../hooks/useClientForm';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useClients } from '@/context/useClients';

function ClientForm({ client }) {
  const { t } = useTranslation();
  const { control, error, isSaving, saveClient, restoreClient, removalKind, removeClient } =
    useClientForm(client);

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Button label={t('clients.form.save')} isLoading={isSaving} onPress={saveClient} />
    </>
  );

  return (
    <Screen title={t(client ? 'clients.form.editTitle' : 'clients.add')} footer={footer}>
      {client?.archived && (
        <Banner
          icon={Archive}
          message={t('clients.archive.notice')}
          action={{ label: t('clients.archive.restore'), onPress: restoreClient }}
        />
      )}
      <ClientFields control={control} />
      {client && !client.archived && !client.isSelf && (
        <Button
          variant="dangerText"
          label={t(`clients.${removalKind}.action`)}
          onPress={removeClient}
        />
      )}
    </Screen>
  );
}

export function ClientFormScreen({ route }) {
  const { t } = useTranslation();
  const clientsQuery = useClients();

  if (!clientsQuery.data) {
    return (
      <Screen title={t('clients.title')}>
        <QueryContent query={clientsQuery} />
      </Screen>
    );
  }
  return <ClientForm client={clientsQuery.data.find(({ id }) => id === route.params?.clientId)} />;
}
