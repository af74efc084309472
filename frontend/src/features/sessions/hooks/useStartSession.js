import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getSessionRoute } from '../sessionRoutes';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { ROUTES } from '@/navigation/routes';
import { assertSessionAllowed } from '@/services/plans/sessionUsage';

/** A mutation that starts a session and opens it, after asking to end the one that is running. */
export function useStartSession() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder, sessionStore, profileStore, deviceId } = useAccount();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();

  /**
   * Sync can deliver a second active session. Another device's comes first: it blocks the start,
   * so this device's must not be ended in vain.
   */
  async function listActiveSessions() {
    const getRank = (session) => Number(session.deviceId === deviceId);
    return (await sessionStore.listOpenSessions())
      .filter(({ status }) => status === 'active')
      .sort((left, right) => getRank(left) - getRank(right));
  }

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
      // The recorder checks too, but only after the running session would have been ended.
      await assertSessionAllowed(sessionStore, profileStore.getUser());
      for (const activeSession of await listActiveSessions()) {
        if (!(await offerToEnd(activeSession))) return;
      }
      const session = await recorder.startSession(details);
      haptics.signalImpact();
      navigation.replace(...getSessionRoute(session));
    },
    onError({ code }) {
      if (code === 'plan_limit') navigation.replace(ROUTES.PLANS, { reason: 'sessionLimit' });
    },
  });
}
