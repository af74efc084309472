import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

/** Shown to an admin whose Provider plan has lapsed. */
export function PlanEndedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = useAuth().user;

  return (
    plan !== 'provider' && (
      <Banner
        tone="warning"
        title={t('team.planEnded.title')}
        message={t('team.planEnded.message')}
        action={{ label: t('team.seePlans'), onPress: () => navigation.navigate(ROUTES.PLANS) }}
      />
    )
  );
}
