import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useContinueSession } from '../hooks/useSessionActions';

import { ClientDetailsCard } from './ClientDetailsCard';
import { LiveHeader } from './LiveHeader';
import { NotesCard } from './NotesCard';
import { ReviewSummary } from './ReviewSummary';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';

/** An open session that another device started, which is read-only until it is continued here. */
export function OtherDeviceSession({ session }) {
  const { t } = useTranslation();
  const continuation = useContinueSession(session);
  const isActive = session.status === 'active';

  const footer = (
    <>
      {continuation.error && <ErrorBanner error={continuation.error} />}
      <Button
        label={t('sessions.otherDevice.action')}
        isLoading={continuation.isPending}
        onPress={continuation.mutate}
      />
    </>
  );

  return (
    <Screen
      title={t('sessions.review.title')}
      hero={isActive && <LiveHeader session={session} />}
      footer={footer}
    >
      {!isActive && <ReviewSummary session={session} />}
      <Banner
        icon={Smartphone}
        title={t('sessions.otherDevice.title')}
        message={t('sessions.otherDevice.message')}
      />
      <NotesCard text={session.notes} />
      <ClientDetailsCard clientId={session.clientId} />
    </Screen>
  );
}
