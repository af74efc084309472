import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useTeamNavigation } from '../hooks/useTeamNavigation';
import { getWorkerName } from '../teamText';
import { hasVisits } from '../weekCounts';

import { ComplianceOverview } from './ComplianceOverview';
import { LowScoreSection } from './LowScoreSection';
import { WorkersCard } from './WorkersCard';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RecentIncidents } from '@/features/incidents';
import { ROUTES } from '@/navigation/routes';

export function DashboardContent({ dashboard, week, invitationCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSessions, openExport } = useTeamNavigation(week);
  const { totals, workers, lowScoreSummaries } = dashboard;

  function openWorker(worker) {
    const name = getWorkerName(t, worker);
    navigation.navigate(ROUTES.WORKER, { id: worker.id, name, weekOffset: week.offset });
  }

  return (
    <>
      {workers.length === 0 ? (
        <EmptyState
          icon={Users}
          title={t('team.dashboard.empty.title')}
          message={t('team.dashboard.empty.message', { count: invitationCount })}
          action={{
            label: t('team.invite.title'),
            icon: UserPlus,
            onPress: () => navigation.navigate(ROUTES.INVITE_WORKER),
          }}
        />
      ) : (
        <WorkersCard
          dashboard={dashboard}
          week={week}
          onOpenWorker={openWorker}
          onOpenAll={openSessions}
        />
      )}
      <RecentIncidents />
      {totals.sessionCount > 0 && (
        <LowScoreSection
          summaries={lowScoreSummaries}
          onOpenAll={() => openSessions('low_score')}
        />
      )}
      {hasVisits(totals) && <ComplianceOverview counts={totals} onOpen={openSessions} />}
      <Button
        label={t('team.dashboard.export')}
        icon={FileDown}
        variant={workers.length === 0 ? 'text' : 'secondary'}
        onPress={openExport}
      />
    </>
  );
}
