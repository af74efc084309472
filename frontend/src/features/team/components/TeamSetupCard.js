import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from './NoticeCard';

import { useAuth } from '@/context/AuthContext';
import { usePlanLock } from '@/features/plans';
import { ROUTES } from '@/navigation/routes';

/** Shown to a worker who has the Provider plan and no provider yet. */
export function TeamSetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAuth();
  const { isLocked } = usePlanLock('team');

  return (
    !isLocked &&
    !user.provider &&
    user.role === 'worker' && (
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
