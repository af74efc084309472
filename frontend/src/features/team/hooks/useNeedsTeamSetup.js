import { useAuth } from '@/context/AuthContext';
import { usePlanLock } from '@/features/plans';

/** Whether the user is a worker who has the Provider plan and no provider yet. */
export function useNeedsTeamSetup() {
  const { user } = useAuth();
  const { isLocked } = usePlanLock('team');
  return !isLocked && !user.provider && user.role === 'worker';
}
