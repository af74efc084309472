import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';

/** Signs out after a confirmation that warns about unsynced work. */
export function useSignOut() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { user, signOut } = useAuth();
  const { unsyncedCount } = useSyncStatus();
  const hasUnsyncedWork = unsyncedCount > 0;

  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await requestConfirmation({
        title: t(hasUnsyncedWork ? 'settings.signOut.unsyncedTitle' : 'settings.signOut.title'),
        message: t(
          hasUnsyncedWork ? 'settings.signOut.unsyncedMessage' : 'settings.signOut.message',
          { count: unsyncedCount, email: user.email },
        ),
        confirmLabel: t('settings.signOut.confirm'),
        isDestructive: hasUnsyncedWork,
      });
      if (isConfirmed) await signOut();
    },
  });
}
