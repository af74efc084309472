import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useToast } from '@/components/ToastProvider';
import { useAccount } from '@/context/AccountContext';

export function useSignOutOtherDevices() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { api } = useAccount();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => api.revokeOtherTokens(),
    onSuccess: () => showToast(t('settings.signOutOthers.done')),
  });

  async function signOutOtherDevices() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutOthers.title'),
      message: t('settings.signOutOthers.message'),
      confirmLabel: t('settings.signOutOthers.confirm'),
    });
    if (isConfirmed) mutate();
  }

  return { signOutOtherDevices, error, isPending };
}
