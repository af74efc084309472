import LogIn from 'lucide-react-native/icons/log-in';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { EmptyHome } from '../components/EmptyHome';
import { HomeContent } from '../components/HomeContent';
import { HomeHeader } from '../components/HomeHeader';
import { SharedWithMeRow } from '../components/SharedWithMeRow';
import { useHomeData } from '../hooks/useHomeData';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { getDeviceLocalDate, MINUTE_MS } from '@/domain/time';
import { useOpenStartSession } from '@/features/plans';
import { RestoreProgress } from '@/features/sessions/components/RestoreProgress';
import { useNow } from '@/features/sessions/hooks/useNow';
import { InvitationCards, TeamSetupCard } from '@/features/team';
import { ROUTES } from '@/navigation/routes';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { needsSignIn } = useAuth();
  const { syncEngine } = useAccount();
  const openStartSession = useOpenStartSession();
  const isRestoring = Boolean(useSyncStatus().restore);
  const nowMs = useNow(MINUTE_MS);
  const today = getDeviceLocalDate(nowMs);
  const query = useHomeData(today);

  const home = query.data;
  const hasActiveSession = home?.activeSummaries.length > 0;
  const startsWithCard = home ? hasActiveSession || home.clients.length > 0 : !query.isError;
  // While a session runs, opening it is the primary action.
  const footer = home && !home.isEmpty && !hasActiveSession && (
    <Button label={t('sessions.start.title')} icon={Play} onPress={openStartSession} />
  );

  return (
    <Screen
      hero={<HomeHeader nowMs={nowMs} home={home} isOverlapped={isRestoring || startsWithCard} />}
      footer={footer}
      onRefresh={syncEngine.syncNow}
    >
      <RestoreProgress />
      {needsSignIn && (
        <Banner
          tone="warning"
          icon={LogIn}
          title={t('sync.conditions.signedOut.title')}
          message={t('sync.conditions.signedOut.message')}
          action={{
            label: t('sync.signIn'),
            onPress: () => navigation.navigate(ROUTES.SIGN_IN),
          }}
        />
      )}
      <InvitationCards />
      <TeamSetupCard />
      <QueryContent query={query}>
        {() => (home.isEmpty ? <EmptyHome /> : <HomeContent home={home} today={today} />)}
      </QueryContent>
      <SharedWithMeRow />
    </Screen>
  );
}
