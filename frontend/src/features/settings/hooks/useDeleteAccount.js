import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAuth } from '@/context/AuthContext';
import { useDeletionMonitor } from '@/context/useAccountDeletion';
import { isProviderAdmin } from '@/domain/providers';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { user } = useAuth();
  const { requestDeletion } = useDeletionMonitor();
  const { mutate, error, isPending } = useMutation({ mutationFn: requestDeletion });

  async function deleteAccount() {
    const messageKey = isProviderAdmin(user) ? 'adminMessage' : 'message';
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirm.title'),
      message: t(`settings.deletion.confirm.${messageKey}`, {
        email: user.email,
        provider: user.provider?.name,
      }),
      confirmLabel: t('settings.deletion.confirm.action'),
      cancelLabel: t('settings.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { deleteAccount, error, isPending };
}
