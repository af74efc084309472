import { useMutation } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ChoiceField';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { THEME_PREFERENCES, useThemePreference } from '@/context/ThemePreferenceContext';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function ThemeScreen() {
  const { t } = useTranslation();
  const { preference, savePreference } = useThemePreference();
  const { mutate, error } = useMutation({ mutationFn: savePreference });

  const options = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.theme.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <Screen title={t('settings.theme.title')}>
      <ChoiceField
        label={t('settings.theme.title')}
        hint={t('settings.theme.hint')}
        options={options}
        value={preference}
        onChange={mutate}
      />
      {error && <ErrorBanner error={error} />}
    </Screen>
  );
}
