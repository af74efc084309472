import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { revokeShare } from '../api/sharesApi';

import { useInvitation } from './useInvitation';
import { useRefetchShares } from './useShares';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAccount } from '@/context/AccountContext';

/** What the user can do with one `share` of `client`. Each action asks first. */
export function useShareActions(client, share) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const requestConfirmation = useConfirmation();
  const { confirmInvitation, sendInvitation } = useInvitation(client);
  const refetchShares = useRefetchShares(client.id);
  const { mutate, error, isPending } = useMutation({ mutationFn: (action) => action() });

  async function inviteAgain() {
    if (await confirmInvitation(share)) mutate(() => sendInvitation(share));
  }

  async function revokeAccess() {
    const textKey = `sharing.revoke.${share.status}`;
    const isConfirmed = await requestConfirmation({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, { name: client.name, email: share.viewerEmail }),
      confirmLabel: t(`${textKey}.confirm`),
      cancelLabel: t(`${textKey}.cancel`),
      isDestructive: true,
    });
    if (isConfirmed) mutate(() => revokeShare(api, share).then(refetchShares));
  }

  return { inviteAgain, revokeAccess, error, isPending };
}
