import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { PredecessorBanner } from '../components/PredecessorBanner';
import { SessionDetailBody } from '../components/SessionDetailBody';
import { SessionLoader } from '../components/SessionLoader';
import { SyncBanner } from '../components/SyncBanner';
import { useVerification } from '../hooks/useVerification';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { useSessionPdf } from '@/features/pack';

function SessionDetail({ session }) {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { verification, verifyAgain } = useVerification(session);
  const { exportPdf, isExporting, error } = useSessionPdf();

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Button
        label={t('sessions.detail.exportPdf')}
        icon={Share}
        isLoading={isExporting}
        onPress={() => exportPdf(session)}
      />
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
        notices={
          <>
            {session.syncState !== 'synced' && <SyncBanner session={session} />}
            <PredecessorBanner session={session} />
          </>
        }
      />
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
