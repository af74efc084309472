import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { DownloadDataRow } from './DownloadDataRow';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { ROUTES } from '@/navigation/routes';

export function DataRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { needsSignIn } = useAuth();
  const { unsyncedCount, failedCount } = useSyncStatus();

  return (
    <RowGroup>
      <ListRow
        icon={RefreshCw}
        tone={failedCount > 0 || needsSignIn ? 'error' : 'brand'}
        title={t('sync.title')}
        subtitle={t(needsSignIn ? 'settings.syncSignedOut' : 'settings.syncStatus', {
          count: unsyncedCount,
        })}
        onPress={() => navigation.navigate(ROUTES.SYNC_STATUS)}
      />
      <DownloadDataRow />
      <ListRow
        icon={ShieldCheck}
        title={t('settings.privacy.title')}
        subtitle={t('auth.privacy')}
        onPress={() => navigation.navigate(ROUTES.PRIVACY)}
      />
    </RowGroup>
  );
}
