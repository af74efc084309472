import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { DownloadDataRow } from '../components/DownloadDataRow';
import { NoticeScreen } from '../components/NoticeScreen';
import { useCancelDeletion } from '../hooks/useCancelDeletion';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { RowGroup } from '@/components/RowGroup';
import { useAuth } from '@/context/AuthContext';
import { formatDeviceDate } from '@/locales/format';

export function DeletionPendingScreen() {
  const { t } = useTranslation();
  const { user, signOut } = useAuth();
  const { mutate, error, isPending } = useCancelDeletion();

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Button label={t('settings.deletion.keep')} isLoading={isPending} onPress={mutate} />
      <Button variant="text" label={t('settings.deletion.pending.signOut')} onPress={signOut} />
    </>
  );

  return (
    <NoticeScreen
      icon={CalendarClock}
      tone="warning"
      title={t('settings.deletion.pending.title')}
      message={t('settings.deletion.pending.message', {
        email: user.email,
        date: formatDeviceDate(user.purgeAt),
      })}
      footer={footer}
    >
      <RowGroup>
        <DownloadDataRow />
      </RowGroup>
    </NoticeScreen>
  );
}
