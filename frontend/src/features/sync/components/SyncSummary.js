import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { getDeviceUtcOffsetMin } from '@/domain/time';
import { formatDateTime, formatTime } from '@/locales/format';

const APPEARANCES = {
  offline: { icon: CloudOff, tone: 'warning' },
  signedOut: { icon: LogIn, tone: 'warning' },
  syncing: { icon: RefreshCw, tone: 'info' },
  interrupted: { icon: CloudAlert, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'error' },
  damaged: { icon: CircleAlert, tone: 'error' },
  synced: { icon: CloudCheck, tone: 'success' },
};

function formatInDeviceZone(formatInstant, instant) {
  return formatInstant(instant, getDeviceUtcOffsetMin(Date.parse(instant)));
}

function describeTiming(t, condition, { nextRetryAt, lastSyncedAt }) {
  if (condition === 'interrupted' && nextRetryAt) {
    return t('sync.nextRetry', { time: formatInDeviceZone(formatTime, nextRetryAt) });
  }
  if (condition === 'failed' || !lastSyncedAt) return null;
  return t('sync.lastSynced', { dateTime: formatInDeviceZone(formatDateTime, lastSyncedAt) });
}

/** A banner above the queue, or with `isAlone` the whole content of the screen. */
export function SyncSummary({ condition, status, isAlone }) {
  const { t } = useTranslation();
  const Container = isAlone ? EmptyState : Banner;
  const count = condition === 'damaged' ? status.damagedCount : status.failedCount;
  const sentences = [
    t(`sync.conditions.${condition}.message`, { context: status.errorCode }),
    describeTiming(t, condition, status),
  ];

  return (
    <Container
      {...APPEARANCES[condition]}
      title={t(`sync.conditions.${condition}.title`, { count })}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
