import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { removeWorker } from '../api/teamApi';
import { WeekPicker } from '../components/WeekPicker';
import { WeekStats } from '../components/WeekStats';
import { WorkerSkeleton } from '../components/WorkerSkeleton';
import { WorkerWeek } from '../components/WorkerWeek';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';
import { useTeamNavigation } from '../hooks/useTeamNavigation';
import { useDashboard, useProvider } from '../hooks/useTeamQueries';
import { useWeek } from '../hooks/useWeek';
import { hasVisits } from '../weekCounts';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { GradientHeader } from '@/components/GradientHeader';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';
import { spacing } from '@/theme';

// The dashboard leaves out a former worker in a week without their sessions.
const NO_SESSIONS = { sessionCount: 0, activeCount: 0, excludedCount: 0, weakCount: 0 };

/** Route params: the worker's `id` and `name`, and optionally the `weekOffset` to open at. */
export function WorkerScreen({ navigation, route: { params: worker } }) {
  const { t } = useTranslation();
  const week = useWeek(worker.weekOffset);
  const query = useDashboard(week.range);
  const { openSessions, openExport } = useTeamNavigation(week, worker);
  const removal = useConfirmedRequest('removeWorker', removeWorker);
  const isRemovable = useProvider().data?.workers.some(({ id }) => id === worker.id);
  const counts =
    query.data && (query.data.workers.find(({ id }) => id === worker.id) ?? NO_SESSIONS);
  const hasFailed = !counts && query.isError;

  const header = (
    <GradientHeader
      topBar={<StackHeader title={worker.name} color="onHeader" />}
      isOverlapped={counts ? hasVisits(counts) : !hasFailed}
      style={styles.header}
    >
      <WeekPicker week={week} style={styles.weekPicker} />
      <WeekStats counts={counts} />
    </GradientHeader>
  );
  const footer = !hasFailed && (
    <>
      {removal.error && <ErrorBanner error={removal.error} />}
      <Button label={t('team.worker.export')} icon={FileDown} onPress={openExport} />
    </>
  );

  return (
    <Screen hero={header} footer={footer} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryContent query={query} skeleton={<WorkerSkeleton />}>
        {() => <WorkerWeek counts={counts} onOpenSessions={openSessions} />}
      </QueryContent>
      {isRemovable && counts && (
        <Button
          variant="dangerText"
          label={t('team.removeWorker.action')}
          isLoading={removal.isPending}
          onPress={() => removal.submit(worker, { onSuccess: () => navigation.goBack() })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  weekPicker: { alignSelf: 'center' },
});
