import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFundingType, describeNames, listSelectedNames } from '../filterText';

import { FORMAT_ICONS } from './FormatField';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { isUnfinished } from '@/features/pack';
import { describeDateRange } from '@/features/sessions/filters/datePresets';
import { useToday } from '@/features/sessions/hooks/useToday';
import { formatDeviceDate } from '@/locales/format';
import { useTheme } from '@/theme';

const COLLAPSED_JOB_COUNT = 5;
const STATUS_TONES = { failed: 'error', cancelled: 'neutral', expired: 'neutral' };

function getAction(job) {
  if (isUnfinished(job)) return { key: 'showProgress', icon: ChevronRight };
  return job.kind === 'archive' && job.status === 'ready'
    ? { key: 'download', icon: Download }
    : { key: 'runAgain', icon: RotateCw };
}

function describeOutcome(t, { kind, status, sessionCount, createdAt, expiresAt }) {
  if (kind === 'pdf') {
    return t('export.recent.pdf', { count: sessionCount, date: formatDeviceDate(createdAt) });
  }
  const date = formatDeviceDate(status === 'ready' ? expiresAt : createdAt);
  return t(`export.recent.archive.${status}`, { date });
}

function JobRow({ job, clients, workers, today, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { key, icon: ActionIcon } = getAction(job);
  const clientNames = listSelectedNames(t, clients, job.clientIds);
  const title = describeNames(t, clientNames, t('export.filters.clientIds.all'));
  const filterText = [
    describeDateRange(t, job, today),
    describeNames(t, listSelectedNames(t, workers, job.workerIds), ''),
    job.fundingType && describeFundingType(t, job.fundingType),
  ];
  const lines = [filterText.filter(Boolean).join(' · '), describeOutcome(t, job)];

  return (
    <ListRow
      aria-label={`${t(`export.recent.actions.${key}`)}: ${[title, ...lines].join(', ')}`}
      icon={FORMAT_ICONS[job.kind]}
      tone={STATUS_TONES[job.status] ?? 'info'}
      title={title}
      subtitle={lines.join('\n')}
      trailing={<ActionIcon size={20} color={colors.primary} />}
      onPress={onPress}
    />
  );
}

export function RecentExports({ jobs, clients, workers, onRepeat }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleJobs = isExpanded ? jobs : jobs.slice(0, COLLAPSED_JOB_COUNT);
  const hiddenCount = jobs.length - visibleJobs.length;

  return (
    <>
      <SectionHeader title={t('export.recent.title')} />
      <RowGroup>
        {visibleJobs.map((job) => (
          <JobRow
            key={job.id}
            job={job}
            clients={clients}
            workers={workers}
            today={today}
            onPress={() => onRepeat(job)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('history.filters.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
