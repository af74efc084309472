import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useSaveForm } from '@/components/useSaveForm';
import { useAccount } from '@/context/AccountContext';

// The draft only guards against a kill. A save reports its own storage failure.
function ignoreDraftError() {}

/** A `useSaveForm` whose answers, stored under `draftId` while it is open, survive a kill. */
export function useIncidentForm({ draftId, saveValues, ...formOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const { storage } = useAccount();
  const showToast = useToast();
  const form = useSaveForm({
    ...formOptions,
    saveValues: async (values) => {
      await saveValues(values);
      showToast(t('incidents.form.saved'));
    },
  });
  const { reset, subscribe } = form;

  useEffect(() => {
    const draftKey = `incidentDraft/${draftId}`;
    storage
      .read(draftKey)
      .then((draft) => draft && reset(draft, { keepDefaultValues: true }))
      .catch(ignoreDraftError);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => storage.write(draftKey, values).catch(ignoreDraftError),
    });
    return () => {
      unsubscribe();
      // Android also unmounts an app that is closed, and that must keep the draft.
      const isRouteOpen = navigation.getState().routes.some(({ key }) => key === routeKey);
      if (!isRouteOpen) storage.remove(draftKey).catch(ignoreDraftError);
    };
  }, [draftId, navigation, reset, routeKey, storage, subscribe]);

  return form;
}
