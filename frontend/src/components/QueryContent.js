import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

import { getErrorMessage } from '@/locales/errorMessages';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryContent({ query, skeleton = <Skeleton />, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;

  const isOffline = query.error.code === 'network_unavailable';
  // The usual wording of `storage_failed` is about saving.
  const message =
    query.error.code === 'storage_failed'
      ? t('common.readFailed')
      : getErrorMessage(t, query.error);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: query.refetch, isLoading: query.isFetching }}
    />
  );
}
