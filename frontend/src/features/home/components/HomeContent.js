import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ActiveSessionCard } from './ActiveSessionCard';
import { AttentionSection } from './AttentionSection';
import { RecentClientsCard } from './RecentClientsCard';
import { TodaySection } from './TodaySection';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSyncStatus } from '@/context/useSyncStatus';
import { useOpenStartSession } from '@/features/plans';
import { getSessionRoute } from '@/features/sessions/sessionRoutes';
import { ROUTES } from '@/navigation/routes';

export function HomeContent({ home, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStartSession = useOpenStartSession();
  const { restore } = useSyncStatus();
  const hasActiveSession = home.activeSummaries.length > 0;

  function openSession(summary) {
    navigation.navigate(...getSessionRoute(summary));
  }

  if (home.isEmpty) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={t(restore ? 'home.emptyDuringRestore' : 'home.empty')}
        action={{
          label: t('sessions.addClient'),
          icon: Plus,
          onPress: () => navigation.navigate(ROUTES.CLIENT_FORM),
        }}
      />
    );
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
