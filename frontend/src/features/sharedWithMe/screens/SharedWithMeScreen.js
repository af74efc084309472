import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { SharedClientList } from '../components/SharedClientList';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useAuth } from '@/context/AuthContext';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';
import { useSharedClients } from '@/features/sessions/remote/useSharedClients';
import { InvitationCards } from '@/features/team';
import { ROUTES } from '@/navigation/routes';

export function SharedWithMeScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, needsSignIn } = useAuth();
  const query = useSharedClients();
  const { clients = [], hasEndedShare } = query.data ?? {};

  const notices = (
    <>
      <StaleDataBanner query={query} />
      {user.role === 'viewer' && <InvitationCards />}
      {hasEndedShare && (
        <Banner
          icon={EyeOff}
          title={t('shared.shareEnded.title')}
          message={t('shared.shareEnded.message')}
        />
      )}
    </>
  );

  if (needsSignIn) {
    const openSignIn = () => navigation.navigate(ROUTES.SIGN_IN);
    return (
      <Screen title={t('shared.title')}>
        <EmptyState
          icon={LogIn}
          tone="warning"
          title={t('shared.signIn.title')}
          message={t('shared.signIn.message')}
          action={{ label: t('shared.signIn.action'), onPress: openSignIn }}
        />
      </Screen>
    );
  }
  if (clients.length > 0) {
    return (
      <Screen title={t('shared.title')} isScrollable={false}>
        <SharedClientList clients={clients} notices={notices} onRefresh={query.refetch} />
      </Screen>
    );
  }
  return (
    <Screen title={t('shared.title')} onRefresh={query.refetch}>
      {notices}
      <QueryContent query={query} skeleton={<Skeleton hasBadges={false} />}>
        {() => (
          <EmptyState
            icon={HeartHandshake}
            title={t('shared.empty.title')}
            message={t('shared.empty.message', { email: user.email })}
            action={{
              label: t('shared.empty.action'),
              variant: 'secondary',
              isLoading: query.isFetching,
              onPress: query.refetch,
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
