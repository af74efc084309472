import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useTranslation } from 'react-i18next';

import { isUnfinished } from '../hooks/useExportJobs';

import { ProgressDialog } from './ProgressDialog';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ProgressBar } from '@/components/ProgressBar';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSyncStatus } from '@/context/useSyncStatus';
import { formatDeviceDate, formatFileSize } from '@/locales/format';

const ENDED_STATUS_TONES = { failed: 'error', expired: 'warning' };

function ArchiveProgress({ job: { completedCount, sessionCount } }) {
  const { t } = useTranslation();
  const title = t('export.archive.preparing');
  const detail = sessionCount
    ? t('export.progress', { completedCount, count: sessionCount })
    : t('export.archive.queued');

  return (
    <Column gap="sm">
      <Column>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {t('export.archive.progress', { detail })}
        </Text>
      </Column>
      <ProgressBar fraction={sessionCount ? completedCount / sessionCount : 0} label={title} />
    </Column>
  );
}

function ReadyBanner({ job: { sessionCount, mismatchCount, sizeBytes, expiresAt } }) {
  const { t } = useTranslation();
  const sentences = [
    t('export.archive.ready.message', {
      count: sessionCount,
      size: formatFileSize(sizeBytes),
      date: formatDeviceDate(expiresAt),
    }),
    mismatchCount > 0 && t('export.archive.ready.mismatches', { count: mismatchCount }),
  ];

  return (
    <Banner
      tone={mismatchCount > 0 ? 'warning' : 'success'}
      title={t('export.archive.ready.title')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

function ArchiveNotice({ job, error, isOnline }) {
  const { t } = useTranslation();
  if (!isOnline) {
    return <Banner tone="warning" icon={CloudOff} message={t('export.archive.offline')} />;
  }
  if (error) return <ErrorBanner error={error} />;
  if (!job) return null;
  if (job.status === 'ready') return <ReadyBanner job={job} />;
  const tone = ENDED_STATUS_TONES[job.status];
  return tone && <Banner tone={tone} message={t(`export.archive.${job.status}`)} />;
}

function DownloadProgress({ archive: { job, downloadedBytes, cancelDownload } }) {
  const { t } = useTranslation();

  return (
    <ProgressDialog
      icon={Download}
      title={t('export.archive.downloading')}
      message={t('export.archive.downloadProgress', {
        completed: formatFileSize(downloadedBytes),
        total: formatFileSize(job.sizeBytes),
      })}
      fraction={downloadedBytes / job.sizeBytes}
      onCancel={cancelDownload}
    />
  );
}

/**
 * The state of `archive`, the result of `useExportArchive`, with the button for its next step.
 * `isEmpty` says that a new archive would hold nothing.
 */
export function ArchiveActions({ archive, isEmpty }) {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { job, error, isSending, isDownloading } = archive;
  const isPreparing = Boolean(job) && isUnfinished(job);

  function getButtonProps() {
    if (isPreparing) {
      return { label: t('common.cancel'), variant: 'secondary', onPress: archive.cancelArchive };
    }
    // After a refused download, only a new archive can hold what the account may still read.
    if (job?.status === 'ready' && error?.code !== 'forbidden') {
      const onPress = () => archive.downloadArchive(job);
      return { label: t('export.archive.download'), icon: Download, onPress };
    }
    return {
      label: t('export.archive.request'),
      icon: FileArchive,
      isDisabled: isEmpty || !isOnline,
      onPress: archive.requestArchive,
    };
  }

  return (
    <Column gap="md">
      <ArchiveNotice job={job} error={error} isOnline={isOnline} />
      {isPreparing && isOnline && <ArchiveProgress job={job} />}
      <Button isDisabled={!isOnline} isLoading={isSending} {...getButtonProps()} />
      {isDownloading && <DownloadProgress archive={archive} />}
    </Column>
  );
}
