import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ROUTES } from '@/navigation/routes';

export function DownloadDataRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={Download}
      title={t('settings.download.title')}
      subtitle={t('settings.download.summary')}
      onPress={() => navigation.navigate(ROUTES.DOWNLOAD_DATA)}
    />
  );
}
