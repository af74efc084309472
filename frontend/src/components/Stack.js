import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** Lays children out vertically. `gap` is a key of `spacing`; `isFlexible` takes a Row's spare width. */
export function Column({ gap, isCentred, isFlexible, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap] },
        isCentred && styles.centred,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

/** Lays children out horizontally, centred on the cross axis. `gap` is a key of `spacing`. */
export function Row({ gap = 'md', isWrapping, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
