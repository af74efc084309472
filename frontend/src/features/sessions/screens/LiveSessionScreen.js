import { useTranslation } from 'react-i18next';

import { LiveSession } from '../components/LiveSession';
import { OtherDeviceSession } from '../components/OtherDeviceSession';
import { SessionLoader } from '../components/SessionLoader';

import { useAccount } from '@/context/AccountContext';

export function LiveSessionScreen({ route }) {
  const { t } = useTranslation();
  const { deviceId } = useAccount();

  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      status="active"
      title={t('sessions.live.title')}
    >
      {(session) =>
        session.deviceId === deviceId ? (
          <LiveSession key={session.id} session={session} />
        ) : (
          <OtherDeviceSession session={session} />
        )
      }
    </SessionLoader>
  );
}
