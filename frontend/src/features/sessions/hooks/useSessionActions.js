import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFinishCorrection } from './useFinishCorrection';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useToast } from '@/components/ToastProvider';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

// Each hook returns a mutation. `notes` is the result of useNotesDraft, which shows its own errors.

export function useEndSession(session, notes) {
  const { recorder } = useAccount();
  const { haptics } = useServices();

  return useMutation({
    mutationFn: async () => {
      if (!(await notes.saveDraft())) return;
      await recorder.endSession(session.id);
      haptics.signalImpact();
    },
  });
}

/** Asks first while `isLocating`, because a fix that arrives after the lock is lost. */
export function useFinaliseSession(session, notes, isLocating) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const finish = useFinishCorrection(session);

  function confirmWithoutFix() {
    const textKey = session.noShow ? 'claims.noShow' : 'sessions.review';
    return requestConfirmation({
      title: t(`${textKey}.withoutFix.title`),
      message: t(`${textKey}.withoutFix.message`),
      confirmLabel: t('sessions.review.withoutFix.confirm'),
      cancelLabel: t('sessions.review.withoutFix.cancel'),
    });
  }

  return useMutation({
    mutationFn: async () => {
      if (!(await notes.saveDraft())) return;
      if (isLocating && !(await confirmWithoutFix())) return;
      await recorder.finaliseSession(session.id, await finish.readCorrection());
      haptics.signalSuccess();
      await finish.removeCorrection();
    },
  });
}

export function useDiscardSession(session, notes) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder, syncEngine } = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const finish = useFinishCorrection(session);

  return useMutation({
    mutationFn: async () => {
      await recorder.assertDiscardable(session);
      const isConfirmed = await requestConfirmation({
        title: t('sessions.discard.title'),
        message: t('sessions.discard.message', { name: session.client.name }),
        confirmLabel: t('sessions.discard.confirm'),
        cancelLabel: t('sessions.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await recorder.discardSession(session.id);
      // Pulls the server's session count, which the Free limit reads.
      syncEngine.syncNow();
      notes.abandonDraft();
      showToast(t('sessions.discard.done'));
      navigation.goBack();
      await finish.removeCorrection();
    },
  });
}

export function useContinueSession(session) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useAccount();
  const requestConfirmation = useConfirmation();

  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('sessions.otherDevice.confirmTitle'),
        message: t('sessions.otherDevice.confirmMessage'),
        confirmLabel: t('sessions.otherDevice.confirm'),
      });
      if (!isConfirmed) return;
      const copy = await recorder.continueOnThisDevice(session.id);
      navigation.setParams({ sessionId: copy.id });
    },
  });
}
