import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../hooks/useSignOut';

import { Avatar } from '@/components/Avatar';
import { ChoiceField } from '@/components/ChoiceField';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SectorField } from '@/components/SectorField';
import { useAuth } from '@/context/AuthContext';
import { THEME_PREFERENCES, useThemePreference } from '@/context/ThemePreferenceContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { PlanRow } from '@/features/plans';
import { TeamSettings } from '@/features/team';
import { ROUTES } from '@/navigation/routes';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, updateProfile } = useAuth();
  const { preference, savePreference } = useThemePreference();
  const sectorChange = useMutation({ mutationFn: (sector) => updateProfile({ sector }) });
  const themeChange = useMutation({ mutationFn: savePreference });
  const { unsyncedCount, failedCount } = useSyncStatus();
  const signOut = useSignOut();
  const error = sectorChange.error ?? themeChange.error ?? signOut.error;

  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.theme.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <Screen title={t('settings.title')} footer={error && <ErrorBanner error={error} />}>
      <RowGroup>
        <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
        <PlanRow />
        <ListRow
          icon={RefreshCw}
          tone={failedCount > 0 ? 'error' : 'brand'}
          title={t('sync.title')}
          subtitle={t('settings.syncStatus', { count: unsyncedCount })}
          onPress={() => navigation.navigate(ROUTES.SYNC_STATUS)}
        />
      </RowGroup>
      <TeamSettings />
      <SectionHeader title={t('settings.sector')} />
      <SectorField
        label={t('settings.sector')}
        value={user.sector}
        onChange={sectorChange.mutate}
      />
      <SectionHeader title={t('settings.theme.title')} />
      <ChoiceField
        label={t('settings.theme.title')}
        options={themeOptions}
        value={preference}
        onChange={themeChange.mutate}
      />
      <RowGroup>
        <ListRow
          icon={LogOut}
          tone="error"
          title={t('settings.signOut.action')}
          onPress={signOut.mutate}
        />
      </RowGroup>
    </Screen>
  );
}
