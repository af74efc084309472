import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useAccount } from '@/context/AccountContext';
import { isServerDataLoss } from '@/domain/verification';
import { STATUS_STYLES } from '@/features/sessions/components/HashStatus';
import { RecordSyncBanner } from '@/features/sessions/components/SyncBanner';
import { useRecordVerification } from '@/features/sessions/hooks/useVerification';

/** Whether `record` matches its seal, and whether it has synced. */
export function IncidentStatus({ record }) {
  const { t } = useTranslation();
  const { syncEngine, incidentVerifier } = useAccount();
  const { verification, verifyAgain } = useRecordVerification(record, incidentVerifier);
  const { status, faultyCopy } = verification;
  const retryIncident = () => syncEngine.retryIncident(record.id);
  const resend = useMutation({ mutationFn: retryIncident, onSuccess: verifyAgain });
  const isLost = isServerDataLoss(verification);

  return (
    <>
      <Banner
        {...STATUS_STYLES[status]}
        title={t(`sessions.verification.${status}.title`)}
        message={t(`incidents.verification.${status}`, { context: isLost ? 'lost' : faultyCopy })}
        action={isLost && { label: t('incidents.verification.resend'), onPress: resend.mutate }}
      />
      {resend.error && <ErrorBanner error={resend.error} />}
      {['local', 'failed'].includes(record.syncState) && (
        <RecordSyncBanner record={record} onRetry={retryIncident} />
      )}
    </>
  );
}
