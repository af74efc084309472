import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';

import { SharedClientList } from '../components/SharedClientList';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useAuth } from '@/context/AuthContext';
import { SignedOutScreen } from '@/features/sessions/remote/SignedOutScreen';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';
import { useSharedClients } from '@/features/sessions/remote/useSharedClients';
import { InvitationCards } from '@/features/team';

export function SharedWithMeScreen() {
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

  if (needsSignIn) return <SignedOutScreen title={t('shared.title')} scope="shared" />;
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
      <QueryContent query={query}>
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
