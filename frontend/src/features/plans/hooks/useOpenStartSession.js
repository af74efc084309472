import { useNavigation } from '@react-navigation/native';

import { usePlan } from './usePlan';

import { hasReachedSessionLimit } from '@/domain/plans';
import { ROUTES } from '@/navigation/routes';

/** Returns a function that opens Start Session, or Plans when the Free plan has none left. */
export function useOpenStartSession() {
  const navigation = useNavigation();
  const { plan, usedCount } = usePlan();

  return function openStartSession(clientId) {
    if (hasReachedSessionLimit(plan, usedCount)) {
      navigation.navigate(ROUTES.PLANS, { reason: 'sessionLimit' });
    } else {
      navigation.navigate(ROUTES.START_SESSION, { clientId });
    }
  };
}
