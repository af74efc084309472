import { useTranslation } from 'react-i18next';

import { OtherDeviceSession } from '../components/OtherDeviceSession';
import { ReviewSession } from '../components/ReviewSession';
import { SessionLoader } from '../components/SessionLoader';

import { useAccount } from '@/context/AccountContext';

export function ReviewSessionScreen({ route }) {
  const { t } = useTranslation();
  const { deviceId } = useAccount();

  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      status="ended"
      title={t('sessions.review.title')}
    >
      {(session) =>
        session.deviceId === deviceId ? (
          <ReviewSession key={session.id} session={session} />
        ) : (
          <OtherDeviceSession session={session} />
        )
      }
    </SessionLoader>
  );
}
