import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAccount } from '@/context/AccountContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { formatDateTime } from '@/locales/format';

const MAX_LISTED_SESSIONS = 5;

function describeItem(t, { clientName: name, incident, isAmended, startAt, startUtcOffsetMin }) {
  if (incident) return t('export.archive.unsynced.incident', { name });
  // The server may hold an amended session already, but not its latest amendment.
  return t(`export.archive.unsynced.${isAmended ? 'amendedSession' : 'session'}`, {
    name,
    time: formatDateTime(startAt, startUtcOffsetMin),
  });
}

/** Names the unsynced sessions and incidents, which the server cannot put in an archive. */
export function UnsyncedArchiveBanner({ summaries }) {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { isOnline } = useSyncStatus();
  const otherCount = summaries.length - MAX_LISTED_SESSIONS;

  const lines = summaries.slice(0, MAX_LISTED_SESSIONS).map((summary) => describeItem(t, summary));
  if (otherCount > 0) lines.push(t('export.archive.unsynced.more', { count: otherCount }));

  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('export.archive.unsynced.title', { count: summaries.length })}
      message={lines.join('\n')}
      action={
        isOnline && { label: t('export.archive.unsynced.action'), onPress: syncEngine.retryAll }
      }
    />
  );
}
