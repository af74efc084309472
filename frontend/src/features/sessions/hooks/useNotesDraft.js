import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { MAX_LENGTH } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';

const AUTOSAVE_INTERVAL_MS = 5000;

function useAutosave(saveDraft) {
  const { appState } = useServices();
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    const intervalId = setInterval(() => saveLatestDraft(), AUTOSAVE_INTERVAL_MS);
    const unsubscribe = appState.subscribe((isForeground) => {
      if (!isForeground) saveLatestDraft();
    });
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);
}

/** Saves before the screen closes, and asks only when that fails. */
function useSaveOnLeave(isDirty, saveDraft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      (await saveDraft()) ||
      (await requestConfirmation({
        title: t('sessions.notes.leave.title'),
        message: t('sessions.notes.leave.message'),
        confirmLabel: t('common.unsavedChanges.confirm'),
        cancelLabel: t('common.unsavedChanges.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });
}

/**
 * Holds the notes being typed, and saves them every 5 s, on backgrounding and on leaving.
 * `saveDraft()` resolves to whether all of the text is stored. Text over the limit stays in the
 * draft unsaved: truncating it could remove notes that were already stored.
 */
export function useNotesDraft(session) {
  const { recorder } = useAccount();
  // Null until the first keystroke, so that a stale cached session never seeds the draft.
  const [draft, setDraft] = useState(null);
  const [lastSave, setLastSave] = useState({ text: null, timeMs: null });
  const [error, setError] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const isAbandoned = useRef(false);

  const text = draft ?? session.notes;
  const length = countCodePoints(text);
  const excessLength = Math.max(0, length - MAX_LENGTH.notes);
  const isDirty = draft !== lastSave.text;

  async function saveDraft() {
    if (!isDirty || isAbandoned.current) return true;
    if (excessLength > 0) return false;
    try {
      await recorder.saveNotes(session.id, draft);
      setLastSave({ text: draft, timeMs: Date.now() });
      setError(null);
      return true;
    } catch (saveError) {
      setError(saveError);
      return false;
    }
  }

  function abandonDraft() {
    isAbandoned.current = true;
  }

  useAutosave(saveDraft);
  useSaveOnLeave(isDirty, saveDraft);

  return {
    text,
    length,
    excessLength,
    isDirty,
    savedAtMs: lastSave.timeMs,
    error: isDirty ? error : null,
    isFocused,
    setIsFocused,
    setText: setDraft,
    saveDraft,
    abandonDraft,
  };
}
