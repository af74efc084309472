import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { ActiveSessionCard } from './ActiveSessionCard';
import { AttentionSection } from './AttentionSection';
import { RecentClientsCard } from './RecentClientsCard';
import { TodaySection } from './TodaySection';

import { Button } from '@/components/Button';
import { useOpenStartSession } from '@/features/plans';
import { getSessionRoute } from '@/features/sessions/sessionRoutes';

export function HomeContent({ home, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStartSession = useOpenStartSession();
  const hasActiveSession = home.activeSummaries.length > 0;

  function openSession(summary) {
    navigation.navigate(...getSessionRoute(summary));
  }

  return (
    <>
      {home.activeSummaries.map((summary) => (
        <ActiveSessionCard key={summary.id} summary={summary} onOpen={openSession} />
      ))}
      {!hasActiveSession && home.clients.length > 0 && (
        <RecentClientsCard clients={home.clients} onSelect={openStartSession} />
      )}
      <AttentionSection endedSummaries={home.endedSummaries} today={today} onOpen={openSession} />
      <TodaySection summaries={home.finalisedToday} onOpen={openSession} />
      {hasActiveSession && (
        <Button
          label={t('sessions.start.title')}
          icon={Play}
          variant="secondary"
          onPress={openStartSession}
        />
      )}
    </>
  );
}
