import { useTranslation } from 'react-i18next';

import { useIncidentSession } from '../hooks/useIncidentSession';

import { Banner } from '@/components/Banner';
import { useAccount } from '@/context/AccountContext';
import { isServerDataLoss } from '@/domain/verification';
import { STATUS_STYLES } from '@/features/sessions/components/HashStatus';
import { RecordResendBanner } from '@/features/sessions/components/ResendBanner';
import { RecordSyncBanner } from '@/features/sessions/components/SyncBanner';
import { useRecordVerification } from '@/features/sessions/hooks/useVerification';

/** An incident does not name its provider, so the offer waits for its session. */
function IncidentResendBanner({ sessionId, ...bannerProps }) {
  const { data: session, isPending } = useIncidentSession(sessionId);

  return !isPending && <RecordResendBanner providerId={session?.providerId} {...bannerProps} />;
}

/** Whether `record` matches its seal, and whether it has synced. */
export function IncidentStatus({ record }) {
  const { t } = useTranslation();
  const { syncEngine, incidentVerifier } = useAccount();
  const { verification, verifyAgain } = useRecordVerification(record, incidentVerifier);
  const { status, faultyCopy } = verification;
  const isUnsynced = ['local', 'failed'].includes(record.syncState);
  const retryIncident = () => syncEngine.retryIncident(record.id);

  return (
    <>
      <Banner
        {...STATUS_STYLES[status]}
        title={t(`sessions.verification.${status}.title`)}
        message={t(`incidents.verification.${status}`, { context: faultyCopy })}
      />
      {isUnsynced && <RecordSyncBanner record={record} onRetry={retryIncident} />}
      {!isUnsynced && isServerDataLoss(verification) && (
        <IncidentResendBanner
          sessionId={record.sessionId}
          verification={verification}
          onResend={retryIncident}
          onResent={verifyAgain}
        />
      )}
    </>
  );
}
