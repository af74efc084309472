import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { SectionHeader } from '@/components/SectionHeader';
import { SessionCard } from '@/features/sessions/components/SessionCard';
import { useOpenRemoteSession } from '@/features/sessions/remote/useRemoteSessions';
import { formatDate } from '@/locales/format';

export function LowScoreSection({ summaries, onOpenAll }) {
  const { t } = useTranslation();
  const openSession = useOpenRemoteSession('provider');
  const hasSessions = summaries.length > 0;
  const action = {
    label: t('team.seeAll'),
    'aria-label': t('team.dashboard.seeAllLowScores'),
    onPress: onOpenAll,
  };

  return (
    <>
      <SectionHeader title={t('team.compliance.low_score.title')} action={hasSessions && action} />
      {!hasSessions && <Banner tone="success" message={t('team.dashboard.noLowScores')} />}
      {summaries.map((summary) => (
        <SessionCard
          key={summary.id}
          summary={summary}
          caption={`${summary.workerName}, ${formatDate(summary.localDate, 'weekdayShort')}`}
          onPress={openSession}
        />
      ))}
    </>
  );
}
