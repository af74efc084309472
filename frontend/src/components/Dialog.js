import { createContext, useContext, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { createThemedStyles, radius } from '@/theme';

const MAX_HEIGHT_FRACTION = 0.8;

const SetOpenCountContext = createContext(null);

/** Hides `children` from screen readers while a Dialog is open, which Paper's dialog does not. */
export function DialogHost({ children }) {
  const styles = useStyles();
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;

  return (
    <SetOpenCountContext value={setOpenCount}>
      <View
        // Otherwise each change would create or remove this native view, and move every screen.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.host}
      >
        {children}
      </View>
    </SetOpenCountContext>
  );
}

/** A dialog above the whole app, shown while mounted. Takes the props of Paper's Dialog. */
export function Dialog(dialogProps) {
  const styles = useStyles();
  const setOpenCount = useContext(SetOpenCountContext);
  // Not a percentage: on iOS, Paper applies it inside a layer that is only as tall as the content.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  return (
    <Portal>
      <PaperDialog {...dialogProps} visible style={[styles.dialog, { maxHeight }]} />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { flex: 1 },
  dialog: { borderRadius: radius.header, backgroundColor: colors.surface },
}));
