import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { HeaderPill } from '@/components/GradientHeader';
import { useSyncStatus } from '@/context/useSyncStatus';
import { ROUTES } from '@/navigation/routes';

function describeStatus(status) {
  const { isOnline, isSyncing, errorCode, restore, unsyncedCount, failedCount, damagedCount } =
    status;
  if (failedCount > 0) return { key: 'failed', count: failedCount, icon: CircleAlert };
  if (isOnline && isSyncing && (unsyncedCount > 0 || restore)) {
    return { key: 'syncing', icon: RefreshCw };
  }
  if (unsyncedCount > 0) {
    const icon = isOnline && !errorCode ? CloudUpload : CloudOff;
    return { key: 'waiting', count: unsyncedCount, icon };
  }
  if (!isOnline) return { key: 'offline', icon: CloudOff };
  if (errorCode) return { key: 'stalled', icon: CloudOff };
  if (damagedCount > 0) return { key: 'damaged', count: damagedCount, icon: CircleAlert };
  // An empty queue says nothing about the server's records until one pass has finished.
  if (!status.lastSyncedAt) return { key: 'syncing', icon: RefreshCw };
  return { key: 'synced', icon: CloudCheck };
}

export function SyncPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key, count, icon } = describeStatus(useSyncStatus());

  return (
    <HeaderPill
      icon={icon}
      label={t(`home.sync.${key}`, { count })}
      onPress={() => navigation.navigate(ROUTES.SYNC_STATUS)}
    />
  );
}
