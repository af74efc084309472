import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useSaveForm } from '@/components/useSaveForm';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useLatestSessionByClient, useOpenSessions } from '@/context/useSessions';
import { getDefaultFundingType } from '@/domain/fundingTypes';
import { MAX_LENGTH } from '@/domain/limits';
import { canManageClient } from '@/domain/providers';
import { buildTextSchema } from '@/domain/textSchema';

const clientSchema = object({
  name: buildTextSchema(MAX_LENGTH.name).required('clients.form.nameRequired'),
  dob: string(),
  fundingType: string(),
  fundingRef: buildTextSchema(MAX_LENGTH.fundingRef),
  address: buildTextSchema(MAX_LENGTH.address),
  notes: buildTextSchema(MAX_LENGTH.clientNotes),
  isPrivate: boolean(),
});

function buildFormValues({
  name = '',
  dob = '',
  fundingType,
  fundingRef = '',
  address = '',
  notes = '',
}) {
  return { name, dob, fundingType, fundingRef, address, notes, isPrivate: false };
}

function getRemovalKind({ providerId }, hasSessions) {
  if (hasSessions) return 'archive';
  // Only the server knows whether another member has recorded for a provider's client.
  return providerId ? 'remove' : 'delete';
}

/** The form and the actions for `client`, or for a new client when it is absent. */
export function useClientForm(client) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { user } = useAuth();
  const { clientStore } = useAccount();

  const baseClient = client ?? {
    fundingType: getDefaultFundingType(user.sector),
    isSelf: user.role === 'recipient',
  };

  const { data: latestSessions = {} } = useLatestSessionByClient();
  const { data: openSessions = [] } = useOpenSessions();
  const hasSessions =
    baseClient.id in latestSessions ||
    openSessions.some(({ clientId }) => clientId === baseClient.id);
  const removalKind = getRemovalKind(baseClient, hasSessions);
  // Whose client it is can be chosen only at creation.
  const offeredProvider = client || baseClient.isSelf ? undefined : user.provider;

  function saveValues({ isPrivate, ...values }) {
    const ownership = offeredProvider && !isPrivate && { providerId: offeredProvider.id };
    return clientStore.saveClient({ ...baseClient, ...values, ...ownership });
  }

  const form = useSaveForm({
    schema: clientSchema,
    defaultValues: buildFormValues(baseClient),
    saveValues,
  });

  async function removeClient() {
    const isConfirmed = await requestConfirmation({
      title: t(`clients.${removalKind}.title`, { name: client.name }),
      message: t(`clients.${removalKind}.message`),
      confirmLabel: t(`clients.${removalKind}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) form.runAndClose(() => clientStore.deleteClient(client.id));
  }

  return {
    ...form,
    offeredProvider,
    canRemove:
      Boolean(client) && !client.archived && !client.isSelf && canManageClient(user, client),
    removalKind,
    removeClient,
  };
}
