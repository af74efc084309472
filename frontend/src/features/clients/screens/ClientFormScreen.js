import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { ArchivedBanner } from '../components/ArchivedBanner';
import { ClientFields } from '../components/ClientFields';
import { OutsideTeamBanner } from '../components/OutsideTeamBanner';
import { PrivateClientField } from '../components/PrivateClientField';
import { useClientForm } from '../hooks/useClientForm';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormField } from '@/components/FormField';
import { QueryContent } from '@/components/QueryContent';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { useClients } from '@/context/useClients';

function ClientForm({ client }) {
  const { t } = useTranslation();
  const form = useClientForm(client);
  const { control, offeredProvider, canRemove, removalKind, removeClient } = form;
  const footer = <SaveFooter form={form} label={t('clients.form.save')} />;

  return (
    <Screen title={t(client ? 'clients.form.editTitle' : 'clients.add')} footer={footer}>
      {client?.archived && <ArchivedBanner client={client} />}
      {client && <OutsideTeamBanner client={client} />}
      {offeredProvider && (
        <FormField
          control={control}
          name="isPrivate"
          component={PrivateClientField}
          provider={offeredProvider}
        />
      )}
      <ClientFields control={control} />
      {canRemove && (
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
  const clientId = route.params?.clientId;
  const client = clientsQuery.data?.find(({ id }) => id === clientId);

  // A client that sync has just removed must not be saved again as a new one.
  if (clientsQuery.data && (client || !clientId)) return <ClientForm client={client} />;
  return (
    <Screen title={t('clients.title')}>
      <QueryContent query={clientsQuery}>
        {() => <EmptyState icon={UserX} title={t('errors.client_not_found')} />}
      </QueryContent>
    </Screen>
  );
}
