import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors } from './colors';

export const ThemeContext = createContext(null);

/** Returns `{isDark, colors}` of the active theme. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet per theme from `buildStyles(colors)`, and returns the hook that picks one. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
