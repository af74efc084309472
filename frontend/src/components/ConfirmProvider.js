import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from './Button';
import { Text } from './Text';

import { createThemedStyles, radius, spacing } from '@/theme';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <Portal>
          <Dialog visible onDismiss={() => resolveRequest(false)} style={styles.dialog}>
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
        </Portal>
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

const useStyles = createThemedStyles((colors) => ({
  dialog: { maxHeight: '90%', borderRadius: radius.header, backgroundColor: colors.surface },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
