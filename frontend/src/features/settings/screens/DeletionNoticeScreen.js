import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { NoticeScreen } from '../components/NoticeScreen';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useDeletionMonitor, useDeletionNotice } from '@/context/useAccountDeletion';
import { formatDeviceDate } from '@/features/pack';

const STATUS_ICONS = { pending: CalendarClock, purged: UserX };

function ErasureChoice() {
  const { t } = useTranslation();
  const { postponeErasure, eraseUnsyncedRecords } = useDeletionMonitor();
  const { mutate, error, isPending } = useMutation({ mutationFn: eraseUnsyncedRecords });

  return (
    <>
      {error && <ErrorBanner error={error} />}
      <Button
        variant="danger"
        label={t('settings.deletion.notice.erase')}
        isLoading={isPending}
        onPress={mutate}
      />
      <Button
        variant="text"
        label={t('settings.deletion.notice.later')}
        onPress={postponeErasure}
      />
    </>
  );
}

/** Tells the user what a deletion has done to this device. */
export function DeletionNoticeScreen() {
  const { t } = useTranslation();
  const { dismissNotice } = useDeletionMonitor();
  const { status, email, purgeAt, unsyncedCount } = useDeletionNotice();
  const textKey = `settings.deletion.notice.${status}`;
  const hasUnsyncedWork = unsyncedCount > 0;

  const footer = (
    <>
      {hasUnsyncedWork ? (
        <Banner
          tone="warning"
          title={t('settings.syncStatus', { count: unsyncedCount })}
          message={t(`${textKey}.unsynced`)}
        />
      ) : (
        <Banner tone="success" message={t('settings.deletion.notice.erased')} />
      )}
      {status === 'purged' && hasUnsyncedWork ? (
        <ErasureChoice />
      ) : (
        <Button label={t('common.done')} onPress={dismissNotice} />
      )}
    </>
  );

  return (
    <NoticeScreen
      icon={STATUS_ICONS[status]}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { email, date: purgeAt && formatDeviceDate(purgeAt) })}
      footer={footer}
    />
  );
}
