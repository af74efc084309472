import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { useNeedsTeamSetup } from '../hooks/useNeedsTeamSetup';

import { NoticeCard } from './NoticeCard';

import { ROUTES } from '@/navigation/routes';

export function TeamSetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsTeamSetup = useNeedsTeamSetup();

  return (
    needsTeamSetup && (
      <NoticeCard
        icon={Building}
        title={t('team.setup.title')}
        message={t('team.setup.message')}
        action={{
          label: t('team.setup.action'),
          onPress: () => navigation.navigate(ROUTES.PROVIDER_FORM),
        }}
      />
    )
  );
}
