import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatEvidenceTime } from '../evidenceText';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAccount } from '@/context/AccountContext';

/** A mutation that asks first, and then removes a photo of the open `session`. */
export function useRemovePhoto(session) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const requestConfirmation = useConfirmation();

  return useMutation({
    mutationFn: async (photo) => {
      const time = formatEvidenceTime(session, photo.takenAt, photo.utcOffsetMin);
      const isConfirmed = await requestConfirmation({
        title: t('evidence.photos.remove.title'),
        message: t('evidence.photos.remove.message', { time }),
        confirmLabel: t('evidence.confirmRemoval'),
        isDestructive: true,
      });
      if (isConfirmed) await recorder.removePhoto(session.id, photo.id);
    },
  });
}
