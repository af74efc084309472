import { Appearance } from 'react-native';

/** Sets the native theme, which pickers, dialogs and the keyboard follow. */
function setColorScheme(scheme) {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}

export const appearance = { setColorScheme };
