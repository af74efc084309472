import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getWorkerName } from '../teamText';

import { BandBar, BandLegend } from './BandBar';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

function WorkerBar({ worker, fullCount, onPress }) {
  const { t } = useTranslation();
  const { sessionCount, averageScore, activeCount, excludedCount, membership } = worker;
  const name = t(`team.dashboard.workerName.${membership}`, { name: getWorkerName(t, worker) });
  const totals = t('team.dashboard.workerTotals', {
    count: sessionCount,
    context: excludedCount > 0 && 'excluded',
    averageScore,
  });
  const activeText = activeCount > 0 && t('team.dashboard.inProgress');
  const description = [name, totals, sessionCount > 0 && t('team.bands.all', worker), activeText];

  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.worker}
    >
      <Row isWrapping style={styles.labels}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {totals}
        </Text>
      </Row>
      <BandBar counts={worker} fullCount={fullCount} />
      {activeText && (
        <Text variant="captionStrong" tone="brand">
          {activeText}
        </Text>
      )}
    </Touchable>
  );
}

/** The week's sessions per worker, busiest first. */
export function WorkersCard({ dashboard: { workers, totals }, week, onOpenWorker, onOpenAll }) {
  const { t } = useTranslation();
  const rankedWorkers = [...workers].sort(
    (first, second) => second.sessionCount - first.sessionCount,
  );
  const weekName = { 0: 'thisWeek', '-1': 'lastWeek' }[week.offset] ?? 'otherWeek';

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t(`team.dashboard.${weekName}`)}
        action={{
          label: t('team.seeAll'),
          'aria-label': t('team.dashboard.seeAllSessions'),
          onPress: onOpenAll,
        }}
      />
      <Column>
        {rankedWorkers.map((worker) => (
          <WorkerBar
            key={worker.id}
            worker={worker}
            fullCount={rankedWorkers[0].sessionCount}
            onPress={() => onOpenWorker(worker)}
          />
        ))}
      </Column>
      {totals.sessionCount > 0 && <BandLegend counts={totals} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  worker: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  labels: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
