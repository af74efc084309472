import { useTranslation } from 'react-i18next';

import { inviteViewer } from '../api/sharesApi';

import { useRefetchShares } from './useShares';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useToast } from '@/components/ToastProvider';
import { useAccount } from '@/context/AccountContext';

/** The two steps of inviting `{viewerEmail, role}` to view `client`. */
export function useInvitation(client) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const refetchShares = useRefetchShares(client.id);

  /** Shows the address again, because a typing error would send health records to a stranger. */
  function confirmInvitation({ viewerEmail }) {
    const values = { name: client.name, email: viewerEmail, context: client.isSelf ? 'self' : '' };
    return requestConfirmation({
      title: t('sharing.consent.title', values),
      message: t('sharing.consent.message', values),
      confirmLabel: t('sharing.consent.confirm'),
    });
  }

  async function sendInvitation(invitation) {
    const { status, viewerEmail } = await inviteViewer(api, client.id, invitation);
    await refetchShares();
    showToast(t(`sharing.invited.${status}`, { email: viewerEmail }));
  }

  return { confirmInvitation, sendInvitation };
}
