import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PredecessorBanner } from '../components/PredecessorBanner';
import { ResendBanner } from '../components/ResendBanner';
import { SessionActions } from '../components/SessionActions';
import { SessionDetailBody } from '../components/SessionDetailBody';
import { SessionLoader } from '../components/SessionLoader';
import { SyncBanner } from '../components/SyncBanner';
import { useVerification } from '../hooks/useVerification';
import { SessionIncidents } from '../incidents/SessionIncidents';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { useAccount } from '@/context/AccountContext';
import { summariseSession } from '@/domain/sessionSummary';
import { isServerDataLoss } from '@/domain/verification';
import { toPrintableSession, useSessionPdf } from '@/features/pack';
import { LockableButton, usePlanLock } from '@/features/plans';
import { ROUTES } from '@/navigation/routes';
import { isSynced } from '@/services/storage/syncState';

function SessionDetail({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useAccount();
  const { verification, verifyAgain } = useVerification(session);
  const { exportPdf, isExporting, error } = useSessionPdf();
  const exportLock = usePlanLock('export');
  const summary = summariseSession(toPrintableSession(session));

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Row isWrapping>
        {!summary.isVoided && (
          <Button
            label={t('amendments.action')}
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.AMEND_SESSION, { sessionId: session.id })}
            style={styles.action}
          />
        )}
        <LockableButton
          isLocked={exportLock.isLocked}
          label={t('sessions.detail.exportPdf')}
          icon={Share}
          isLoading={isExporting}
          onPress={() => exportLock.runIfUnlocked(() => exportPdf(session))}
          style={styles.action}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('sessions.detail.title')}
      footer={footer}
      onRefresh={() => Promise.all([syncEngine.syncNow(), verifyAgain()])}
    >
      <SessionDetailBody
        session={session}
        verification={verification}
        isAmendable
        notices={
          <>
            {!isSynced(session) && <SyncBanner session={session} />}
            {isSynced(session) && isServerDataLoss(verification) && (
              <ResendBanner session={session} verification={verification} onResent={verifyAgain} />
            )}
            <PredecessorBanner session={session} />
            <SessionIncidents session={session} />
          </>
        }
      />
      <SessionActions summary={summary} />
    </Screen>
  );
}

export function SessionDetailScreen({ route }) {
  const { t } = useTranslation();

  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      status="finalised"
      title={t('sessions.detail.title')}
    >
      {(session) => <SessionDetail key={session.id} session={session} />}
    </SessionLoader>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%' } });
