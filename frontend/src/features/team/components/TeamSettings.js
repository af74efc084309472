import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { InvitationCards } from './InvitationCards';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { canHaveTeam } from '@/domain/providers';
import { usePlanLock } from '@/features/plans';
import { ROUTES } from '@/navigation/routes';

function getEntry(provider, isLocked) {
  if (!provider) {
    return { textKey: isLocked ? 'locked' : 'setUp', route: ROUTES.PROVIDER_FORM };
  }
  return provider.isAdmin
    ? { textKey: 'admin', route: ROUTES.TEAM }
    : { textKey: 'member', route: ROUTES.MEMBERSHIP };
}

/** The part of Settings for invitations, and for the account's team or setting one up. */
export function TeamSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAuth();
  const { isLocked } = usePlanLock('team');
  const { textKey, route } = getEntry(user.provider, isLocked);

  return (
    <>
      <InvitationCards />
      {canHaveTeam(user) && (
        <RowGroup>
          <ListRow
            icon={Building}
            title={user.provider ? user.provider.name : t('team.form.createTitle')}
            subtitle={t(`team.settings.${textKey}`)}
            onPress={() => navigation.navigate(route)}
          />
        </RowGroup>
      )}
    </>
  );
}
