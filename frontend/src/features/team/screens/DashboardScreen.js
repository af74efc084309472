import { useTranslation } from 'react-i18next';

import { DashboardContent } from '../components/DashboardContent';
import { DashboardHeader } from '../components/DashboardHeader';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { PlanEndedBanner } from '../components/PlanEndedBanner';
import { useDashboard, useProvider } from '../hooks/useTeamQueries';
import { useWeek } from '../hooks/useWeek';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useAuth } from '@/context/AuthContext';
import { SignedOutScreen } from '@/features/sessions/remote/SignedOutScreen';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { user, needsSignIn } = useAuth();
  const week = useWeek();
  const providerQuery = useProvider();
  const query = useDashboard(week.range);
  const { data: provider } = providerQuery;
  const { data: dashboard } = query;

  if (needsSignIn) return <SignedOutScreen title={t('team.title')} scope="provider" />;

  const header = (
    <DashboardHeader
      name={user.provider.name}
      week={week}
      provider={provider}
      totals={dashboard?.totals}
      isOverlapped={dashboard ? dashboard.workers.length > 0 : !query.isError}
    />
  );

  return (
    <Screen hero={header} onRefresh={() => Promise.all([query.refetch(), providerQuery.refetch()])}>
      <PlanEndedBanner />
      <StaleDataBanner query={query} />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {() => (
          <DashboardContent
            dashboard={dashboard}
            week={week}
            invitationCount={provider?.invitations.length ?? 0}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
