import { useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { MaxFontScaleContext } from './fontScale';

import { typography, useTheme } from '@/theme';

/**
 * `variant` is a key of `typography`. `color` is a key of the theme's colours; `tone` (a key of
 * `colors.tones`) takes precedence over it.
 */
export function Text({
  variant = 'body',
  color = 'text',
  tone,
  isCentred,
  isTabular,
  'aria-live': liveRegion,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      // Unlike View, the native Text ignores aria-live.
      accessibilityLiveRegion={liveRegion}
      style={[
        typography[variant],
        { color: tone ? colors.tones[tone].text : colors[color] },
        isCentred && styles.centred,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
