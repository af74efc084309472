import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { NoticeScreen } from '../components/NoticeScreen';
import { useEraseDeviceRecords } from '../hooks/useEraseDeviceRecords';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useDeletionMonitor, useDeletionNotice } from '@/context/useAccountDeletion';
import { formatDeviceDate } from '@/locales/format';

const STATUS_ICONS = { pending: CalendarClock, purged: UserX };

function ErasureChoice({ notice }) {
  const { t } = useTranslation();
  const { postponeErasure } = useDeletionMonitor();
  const { eraseRecords, error, isPending } = useEraseDeviceRecords(notice);

  return (
    <>
      {error && <ErrorBanner error={error} />}
      <Button
        variant="danger"
        label={t('settings.deletion.notice.erase')}
        isLoading={isPending}
        onPress={eraseRecords}
      />
      <Button
        variant="text"
        label={t('settings.deletion.notice.later')}
        onPress={postponeErasure}
      />
    </>
  );
}

function RecordsBanner({ notice: { status, unsyncedCount, isRequestedHere } }) {
  const { t } = useTranslation();
  const textKey = `settings.deletion.notice.${isRequestedHere ? 'requested' : status}`;

  if (unsyncedCount > 0) {
    const title = t('settings.syncStatus', { count: unsyncedCount });
    return <Banner tone="warning" title={title} message={t(`${textKey}.unsynced`)} />;
  }
  return <Banner tone={isRequestedHere ? 'success' : 'info'} message={t(`${textKey}.synced`)} />;
}

/** Confirms a deletion requested on this device, or asks whether to apply any other. */
export function DeletionNoticeScreen() {
  const { t } = useTranslation();
  const { dismissNotice } = useDeletionMonitor();
  const notice = useDeletionNotice();
  const { status, email, purgeAt, isRequestedHere } = notice;
  const textKey = `settings.deletion.notice.${status}`;

  const footer = (
    <>
      <RecordsBanner notice={notice} />
      {isRequestedHere ? (
        <Button label={t('common.done')} onPress={dismissNotice} />
      ) : (
        <ErasureChoice notice={notice} />
      )}
    </>
  );

  return (
    <NoticeScreen
      icon={STATUS_ICONS[status]}
      tone="warning"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { email, date: purgeAt && formatDeviceDate(purgeAt) })}
      footer={footer}
    />
  );
}
