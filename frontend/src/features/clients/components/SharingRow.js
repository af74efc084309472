import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { canManageClient } from '@/domain/providers';
import { LockBadge, usePlanLock } from '@/features/plans';
import { ROUTES } from '@/navigation/routes';

/** It opens on the Free plan too, so that access can still be revoked after a plan has lapsed. */
export function SharingRow({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAuth();
  const { isLocked } = usePlanLock('sharing');

  return (
    canManageClient(user, client) && (
      <RowGroup>
        <ListRow
          icon={Share2}
          title={t('sharing.title')}
          subtitle={t('sharing.entry')}
          trailing={isLocked ? <LockBadge feature="sharing" /> : undefined}
          onPress={() => navigation.navigate(ROUTES.SHARING, { clientId: client.id })}
        />
      </RowGroup>
    )
  );
}
