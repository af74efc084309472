import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useSyncStatus } from '@/context/useSyncStatus';
import { getErrorMessage } from '@/locales/errorMessages';

/** Says that the data of a server `query` may be outdated: offline, or after a failed refetch. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();

  if (query.data === undefined || (isOnline && !query.isRefetchError)) return false;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('shared.stale.title')}
      message={isOnline ? getErrorMessage(t, query.error) : t('shared.stale.offline')}
      action={isOnline && { label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
