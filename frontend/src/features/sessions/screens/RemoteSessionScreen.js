import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { SessionDetailBody } from '../components/SessionDetailBody';
import { SessionSkeleton } from '../components/SessionSkeleton';
import { useVerification } from '../hooks/useVerification';
import { SessionIncidents } from '../incidents/SessionIncidents';
import { AccessEndedScreen } from '../remote/AccessEndedScreen';
import { OpenSessionBody } from '../remote/OpenSessionBody';
import { StaleDataBanner } from '../remote/StaleDataBanner';
import { useRemoteSession } from '../remote/useRemoteSessions';

import { EmptyState } from '@/components/EmptyState';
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
export function RemoteSessionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { sessionId, scope } = route.params;
  const query = useRemoteSession(sessionId);

  if (isForbidden(query.error)) return <AccessEndedScreen scope={scope} />;
  if (query.data && wasFinalised(query.data)) {
    return <FinalisedSession query={query} scope={scope} />;
  }

  function renderSession(session) {
    return isDiscarded(session) ? (
      <EmptyState
        icon={FileX}
        title={t('shared.session.discarded.title')}
        message={t('shared.session.discarded.message')}
        action={{ label: t('common.done'), variant: 'secondary', onPress: navigation.goBack }}
      />
    ) : (
      <OpenSessionBody session={session} notices={<Notices query={query} scope={scope} />} />
    );
  }

  return (
    <Screen title={t('sessions.detail.title')} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<SessionSkeleton />}>
        {renderSession}
      </QueryContent>
    </Screen>
  );
}
