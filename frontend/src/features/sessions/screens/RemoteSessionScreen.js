import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { SessionDetailBody } from '../components/SessionDetailBody';
import { SessionSkeleton } from '../components/SessionSkeleton';
import { useVerification } from '../hooks/useVerification';
import { SessionIncidents } from '../incidents/SessionIncidents';
import { AccessEndedScreen } from '../remote/AccessEndedScreen';
import { DiscardedSessionScreen } from '../remote/DiscardedSessionScreen';
import { OpenSessionBody } from '../remote/OpenSessionBody';
import { StaleDataBanner } from '../remote/StaleDataBanner';
import { useRemoteSession } from '../remote/useRemoteSessions';

import { ErrorBanner } from '@/components/ErrorBanner';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { wasFinalised } from '@/domain/verification';
import { useSessionPdf } from '@/features/pack';
import { LockableButton, usePlanLock } from '@/features/plans';
import { isForbidden } from '@/services/api/apiErrors';
import { isDiscarded } from '@/services/sessions/sessionStatus';

function Notices({ query, scope }) {
  return (
    <>
      <StaleDataBanner query={query} />
      {scope === 'provider' && <SessionIncidents session={query.data} scope={scope} />}
    </>
  );
}

function FinalisedSession({ query, scope }) {
  const { t } = useTranslation();
  const session = query.data;
  const { verification, verifyAgain } = useVerification(session);
  const { exportPdf, isExporting, error } = useSessionPdf();
  const exportLock = usePlanLock('export', { isExempt: scope === 'shared' });

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <LockableButton
        isLocked={exportLock.isLocked}
        label={t('sessions.detail.exportPdf')}
        icon={Share}
        isLoading={isExporting}
        onPress={() => exportLock.runIfUnlocked(() => exportPdf(session, scope))}
      />
    </>
  );

  return (
    <Screen
      title={t('sessions.detail.title')}
      footer={footer}
      onRefresh={() => Promise.all([query.refetch(), verifyAgain()])}
    >
      <SessionDetailBody
        session={session}
        verification={verification}
        notices={<Notices query={query} scope={scope} />}
      />
    </Screen>
  );
}

/** The read-only Detail of a session that someone else recorded. Params: `sessionId`, `scope`. */
export function RemoteSessionScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, scope } = route.params;
  const query = useRemoteSession(sessionId);

  if (query.error?.details?.isDiscarded) return <DiscardedSessionScreen />;
  if (isForbidden(query.error)) return <AccessEndedScreen scope={scope} />;
  if (query.data && wasFinalised(query.data)) {
    return <FinalisedSession query={query} scope={scope} />;
  }
  // An admin's own session arrives as a tombstone, where anyone else's is refused.
  if (query.data && isDiscarded(query.data)) return <DiscardedSessionScreen />;

  return (
    <Screen title={t('sessions.detail.title')} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<SessionSkeleton />}>
        {(session) => (
          <OpenSessionBody session={session} notices={<Notices query={query} scope={scope} />} />
        )}
      </QueryContent>
    </Screen>
  );
}
