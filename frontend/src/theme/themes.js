import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fonts } from './typography';

function buildPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.controlBorder,
      error: colors.tones.error.text,
      backdrop: colors.backdrop,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
    },
  };
}

function buildNavigationTheme(isDark, colors) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
}

export const lightTheme = Object.freeze({
  isDark: false,
  colors: lightColors,
  paper: buildPaperTheme(MD3LightTheme, lightColors),
  navigation: buildNavigationTheme(false, lightColors),
});

export const darkTheme = Object.freeze({
  isDark: true,
  colors: darkColors,
  paper: buildPaperTheme(MD3DarkTheme, darkColors),
  navigation: buildNavigationTheme(true, darkColors),
});
