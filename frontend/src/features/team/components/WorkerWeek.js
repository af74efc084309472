import CalendarX from 'lucide-react-native/icons/calendar-x';
import History from 'lucide-react-native/icons/history';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import { hasVisits } from '../weekCounts';

import { BandBar, BandLegend } from './BandBar';
import { ComplianceOverview } from './ComplianceOverview';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { formatDuration } from '@/locales/format';

/** `onOpenSessions` is absent when the week has no session at all. */
function EmptyWeek({ onOpenSessions }) {
  const { t } = useTranslation();
  const textKey = `team.worker.${onOpenSessions ? 'undelivered' : 'empty'}`;
  const label = t('team.dashboard.seeAllSessions');

  return (
    <EmptyState
      icon={CalendarX}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={onOpenSessions && { label, variant: 'secondary', onPress: onOpenSessions }}
    />
  );
}

/** One worker's `counts` for a week. `onOpenSessions` receives a compliance check, if any. */
export function WorkerWeek({ counts, onOpenSessions }) {
  const { t } = useTranslation();
  const { sessionCount, activeCount, excludedCount, weakCount, durationMs } = counts;

  if (!hasVisits(counts)) {
    return <EmptyWeek onOpenSessions={excludedCount > 0 ? onOpenSessions : undefined} />;
  }
  return (
    <>
      <Card title={t('team.worker.timeRecorded', { duration: formatDuration(durationMs) })}>
        <BandBar counts={counts} fullCount={sessionCount} />
        <BandLegend counts={counts} />
      </Card>
      <RowGroup>
        <ListRow
          icon={History}
          title={t('team.allSessions.title')}
          subtitle={t('team.sessionCount', {
            count: sessionCount + activeCount + excludedCount,
            context: excludedCount > 0 && 'excluded',
            excludedCount,
          })}
          onPress={onOpenSessions}
        />
        {weakCount > 0 && (
          <ListRow
            icon={TrendingDown}
            tone="error"
            title={t('team.compliance.low_score.title')}
            subtitle={t('team.sessionCount', { count: weakCount })}
            onPress={() => onOpenSessions('low_score')}
          />
        )}
      </RowGroup>
      <ComplianceOverview counts={counts} onOpen={onOpenSessions} />
    </>
  );
}
