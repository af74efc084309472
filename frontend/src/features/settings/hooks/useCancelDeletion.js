import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useAccount } from '@/context/AccountContext';
import { cancelDeletion } from '@/services/deletion/deletionApi';

export function useCancelDeletion() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { api, profileStore, syncEngine } = useAccount();

  return useMutation({
    mutationFn: async () => profileStore.saveServerUser(await cancelDeletion(api)),
    onSuccess: () => {
      showToast(t('settings.deletion.cancelled'));
      // A pull that was already in flight would store the profile from before the cancellation.
      syncEngine.syncNow();
    },
  });
}
