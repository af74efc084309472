import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

export function SharedWithMeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSharedClients } = useAuth().user;

  return (
    hasSharedClients && (
      <RowGroup>
        <ListRow
          icon={HeartHandshake}
          tone="info"
          title={t('shared.title')}
          subtitle={t('shared.entry')}
          onPress={() => navigation.navigate(ROUTES.SHARED_WITH_ME)}
        />
      </RowGroup>
    )
  );
}
