import { View } from 'react-native';

import { createThemedStyles, radius } from '@/theme';

/** `fraction` is from 0 to 1. `label` is what a screen reader announces. */
export function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
