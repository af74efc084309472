import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getSessionRoute } from '../sessionRoutes';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

/** A mutation that starts a session and opens it, after asking to end the one that is running. */
export function useStartSession() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder, sessionStore, deviceId } = useAccount();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();

  /** Resolves to whether `session` has ended. Only the device that started it can end it. */
  async function offerToEnd(session) {
    const isOnThisDevice = session.deviceId === deviceId;
    const textKey = `sessions.start.${isOnThisDevice ? 'endCurrent' : 'openCurrent'}`;
    const isConfirmed = await requestConfirmation({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, { name: session.client.name }),
      confirmLabel: t(`${textKey}.confirm`),
    });
    if (!isConfirmed) return false;
    if (isOnThisDevice) await recorder.endSession(session.id);
    else navigation.replace(...getSessionRoute(session));
    return isOnThisDevice;
  }

  return useMutation({
    mutationFn: async (details) => {
      const openSessions = await sessionStore.listOpenSessions();
      const activeSession = openSessions.find(({ status }) => status === 'active');
      if (activeSession && !(await offerToEnd(activeSession))) return;
      const session = await recorder.startSession(details);
      haptics.signalImpact();
      navigation.replace(...getSessionRoute(session));
    },
  });
}
