import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useDeletionMonitor } from '@/context/useAccountDeletion';

/** It asks first: the deletion `notice` opens by itself, so a tap may be meant for another screen. */
export function useEraseDeviceRecords({ email, unsyncedCount }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { confirmErasure } = useDeletionMonitor();
  const { mutate, error, isPending } = useMutation({ mutationFn: confirmErasure });

  async function eraseRecords() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.notice.confirm.title'),
      message: t('settings.deletion.notice.confirm.message', { email, count: unsyncedCount }),
      confirmLabel: t('settings.deletion.notice.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { eraseRecords, error, isPending };
}
