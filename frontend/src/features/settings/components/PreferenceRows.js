import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { useThemePreference } from '@/context/ThemePreferenceContext';
import { ROUTES } from '@/navigation/routes';

export function PreferenceRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sector } = useAuth().user;
  const { preference } = useThemePreference();

  return (
    <RowGroup>
      <ListRow
        icon={HeartHandshake}
        tone="info"
        title={t('settings.sector.title')}
        subtitle={t(`common.sector.${sector}`)}
        onPress={() => navigation.navigate(ROUTES.SECTOR)}
      />
      <ListRow
        icon={SunMoon}
        tone="info"
        title={t('settings.theme.title')}
        subtitle={t(`settings.theme.${preference}`)}
        onPress={() => navigation.navigate(ROUTES.THEME)}
      />
    </RowGroup>
  );
}
