import { TabNavigator } from './TabNavigator';
import { ROUTES } from './routes';

import { OnboardingScreen } from '@/features/auth/screens/OnboardingScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@/features/auth/screens/VerifyCodeScreen';
import { ClientDetailScreen } from '@/features/clients/screens/ClientDetailScreen';
import { ClientFormScreen } from '@/features/clients/screens/ClientFormScreen';
import { LiveSessionScreen } from '@/features/sessions/screens/LiveSessionScreen';
import { ReviewSessionScreen } from '@/features/sessions/screens/ReviewSessionScreen';
import { SessionDetailScreen } from '@/features/sessions/screens/SessionDetailScreen';
import { StartSessionScreen } from '@/features/sessions/screens/StartSessionScreen';
import { SyncStatusScreen } from '@/features/sync/screens/SyncStatusScreen';

const SIGN_IN_SCREENS = [
  { name: ROUTES.SIGN_IN, component: SignInScreen },
  { name: ROUTES.VERIFY_CODE, component: VerifyCodeScreen },
];

const ONBOARDING_SCREENS = [{ name: ROUTES.ONBOARDING, component: OnboardingScreen }];

const ACCOUNT_SCREENS = [
  { name: ROUTES.TABS, component: TabNavigator },
  { name: ROUTES.CLIENT_DETAIL, component: ClientDetailScreen },
  { name: ROUTES.CLIENT_FORM, component: ClientFormScreen },
  { name: ROUTES.SYNC_STATUS, component: SyncStatusScreen },
  { name: ROUTES.START_SESSION, component: StartSessionScreen },
  { name: ROUTES.LIVE_SESSION, component: LiveSessionScreen },
  { name: ROUTES.REVIEW_SESSION, component: ReviewSessionScreen },
  { name: ROUTES.SESSION_DETAIL, component: SessionDetailScreen },
];

/** Lists the screens that the user can reach. The first one is the initial screen. */
export function listStackScreens({ user, needsSignIn }) {
  if (!user) return SIGN_IN_SCREENS;
  if (!(user.name && user.sector && user.role)) return ONBOARDING_SCREENS;
  return needsSignIn ? [...ACCOUNT_SCREENS, ...SIGN_IN_SCREENS] : ACCOUNT_SCREENS;
}
