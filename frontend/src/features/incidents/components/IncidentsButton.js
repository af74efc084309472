import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useIncidentList } from '../hooks/useIncidentList';

import { IconButton } from '@/components/IconButton';
import { ROUTES } from '@/navigation/routes';

/** Opens the account's own incidents, once it has any. */
export function IncidentsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data = [] } = useIncidentList('own');

  return (
    data.length > 0 && (
      <IconButton
        icon={TriangleAlert}
        color="primary"
        label={t('incidents.list.title')}
        onPress={() => navigation.navigate(ROUTES.INCIDENTS, { scope: 'own' })}
      />
    )
  );
}
