import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { getSyncErrorMessage } from '@/locales/errorMessages';
import { ROUTES } from '@/navigation/routes';

const PLAN_ERROR_CODES = ['plan_limit', 'plan_required'];

function getWaitingCause({ isOnline, errorCode }, needsSignIn) {
  if (needsSignIn) return 'signedOut';
  if (!isOnline) return 'offline';
  return errorCode ? 'unreachable' : 'sending';
}

/** Says why a record that is not synced is waiting, or why the server refused it. */
export function RecordSyncBanner({ record, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = getWaitingCause(useSyncStatus(), useAuth().needsSignIn);
  const retry = useMutation({ mutationFn: onRetry });

  const isFailed = record.syncState === 'failed';
  const message = isFailed
    ? t('sessions.sync.failed', { reason: getSyncErrorMessage(t, record.syncErrorCode) })
    : t(`sessions.sync.${retry.isPending ? 'sending' : cause}`);
  const canRetry = !retry.isPending && (isFailed || cause === 'unreachable');
  const action =
    isFailed && PLAN_ERROR_CODES.includes(record.syncErrorCode)
      ? { label: t('plans.seePlans'), onPress: () => navigation.navigate(ROUTES.PLANS) }
      : canRetry && { label: t('common.retry'), onPress: retry.mutate };

  return (
    <Banner
      tone={isFailed ? 'error' : 'warning'}
      icon={CloudOff}
      title={t(`sessions.badges.${isFailed ? 'syncFailed' : 'notSynced'}`)}
      message={message}
      action={action}
    />
  );
}

export function SyncBanner({ session }) {
  const { syncEngine } = useAccount();

  return <RecordSyncBanner record={session} onRetry={() => syncEngine.retrySession(session.id)} />;
}
