import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

import { spacing } from '@/theme';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog onDismiss={() => resolveRequest(false)}>
          <ScrollView
            role="dialog"
            aria-label={request.title}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <Text variant="heading" role="heading">
              {request.title}
            </Text>
            <Text color="secondaryText" style={styles.message}>
              {request.message}
            </Text>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => resolveRequest(false)}
            />
          </ScrollView>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel?, isDestructive?})`,
 * which resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(ConfirmContext);
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
});
