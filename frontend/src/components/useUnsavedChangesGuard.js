import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './ConfirmProvider';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns `allowLeaving()`, to call
 * after a save and before navigating. `wording` overrides texts of the confirmation.
 */
export function useUnsavedChangesGuard(hasChanges, wording) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.unsavedChanges.confirm'),
        cancelLabel: t('common.unsavedChanges.cancel'),
        isDestructive: true,
        ...wording,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
