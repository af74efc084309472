import { createContext, useContext, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from './ServicesContext';

import { darkTheme, lightTheme, ThemeContext } from '@/theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

const STORAGE_KEY = 'themePreference';

const ThemePreferenceContext = createContext(null);

/** Provides the active theme. It renders nothing until the stored preference has been read. */
export function ThemePreferenceProvider({ children }) {
  const { keyValueStore, appearance } = useServices();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState(null);

  useEffect(() => {
    keyValueStore
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((storedPreference) => setPreference(storedPreference ?? 'system'));
  }, [keyValueStore]);

  useEffect(() => {
    if (preference) appearance.setColorScheme(preference);
  }, [appearance, preference]);

  async function savePreference(nextPreference) {
    await keyValueStore.setItem(STORAGE_KEY, nextPreference);
    setPreference(nextPreference);
  }

  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemePreferenceContext value={{ preference, savePreference }}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
        {preference && children}
      </ThemeContext>
    </ThemePreferenceContext>
  );
}

export function useThemePreference() {
  return useContext(ThemePreferenceContext);
}
