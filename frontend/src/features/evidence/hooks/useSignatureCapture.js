import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { ROUTES } from '@/navigation/routes';

/** `signer` is `{signerName, signerRole}`. */
export function useSignatureCapture(sessionId, signer) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useAccount();
  const { haptics } = useServices();
  const [drawing, setDrawing] = useState({ strokes: [] });

  const accept = useMutation({
    mutationFn: () => recorder.saveSignature(sessionId, { ...drawing, ...signer }),
    onSuccess: () => haptics.signalSuccess(),
  });

  // The signer holds the device, so a stray Back must not lead towards other clients' records.
  const allowLeaving = useUnsavedChangesGuard(!accept.isSuccess, {
    title: t('evidence.signature.leave.title'),
    message: t('evidence.signature.leave.message'),
    cancelLabel: t('evidence.signature.leave.cancel'),
  });

  function changeDrawing(nextDrawing) {
    if (accept.isError) accept.reset();
    setDrawing(nextDrawing);
  }

  function openUnsignedReason() {
    allowLeaving();
    navigation.replace(ROUTES.UNSIGNED_REASON, { sessionId });
  }

  return { changeDrawing, accept, openUnsignedReason };
}
