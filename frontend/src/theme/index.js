export { createThemedStyles, ThemeContext, useTheme } from './ThemeContext';
export { darkTheme, lightTheme } from './themes';
export { MIN_TOUCH_TARGET, radius, spacing } from './tokens';
export { fontAssets, fonts, typography } from './typography';
