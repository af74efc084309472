import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from './useAnnouncement';

import { radius } from '@/theme';

const TOAST_DURATION_MS = 4000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ id: 0, message: '', isVisible: false });
  useAnnouncement(toast.isVisible && toast.message);

  const showToast = useCallback(
    (message) => setToast(({ id }) => ({ id: id + 1, message, isVisible: true })),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <Snackbar
        key={toast.id}
        visible={toast.isVisible}
        duration={TOAST_DURATION_MS}
        onDismiss={() => setToast((current) => ({ ...current, isVisible: false }))}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
        pointerEvents="none"
      >
        {toast.message}
      </Snackbar>
    </ToastContext>
  );
}

/** Returns `showToast(message)`, for an outcome that the screen does not otherwise show. */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { borderRadius: radius.control },
});
