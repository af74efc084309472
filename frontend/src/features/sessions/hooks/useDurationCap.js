import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from './useNow';

import { useConfirmation } from '@/components/ConfirmProvider';
import { hasReachedDurationCap } from '@/domain/time';

const CHECK_INTERVAL_MS = 10_000;

export function useHasReachedCap({ startAt }) {
  return hasReachedDurationCap(startAt, useNow(CHECK_INTERVAL_MS));
}

/** Offers `onEnd` once the session has run for 24 hours. Returns whether it has. */
export function useDurationCapPrompt(session, onEnd) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const hasReachedCap = useHasReachedCap(session);

  const promptToEnd = useEffectEvent(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sessions.cap.promptTitle'),
      message: t('sessions.cap.promptMessage'),
      confirmLabel: t('sessions.cap.confirm'),
      cancelLabel: t('sessions.cap.cancel'),
    });
    if (isConfirmed) onEnd();
  });

  useEffect(() => {
    if (hasReachedCap) promptToEnd();
  }, [hasReachedCap]);

  return hasReachedCap;
}
