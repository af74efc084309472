import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { ClientLoader } from '../components/ClientLoader';
import { ShareList } from '../components/ShareList';
import { useShares } from '../hooks/useShares';

import { Banner } from '@/components/Banner';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { LockableButton, usePlanLock } from '@/features/plans';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';
import { ROUTES } from '@/navigation/routes';

function ClientSharing({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useShares(client.id);
  const { isLocked, runIfUnlocked } = usePlanLock('sharing');
  const openInvitation = () => navigation.navigate(ROUTES.INVITE_VIEWER, { clientId: client.id });

  const footer = query.data && (
    <LockableButton
      isLocked={isLocked}
      label={t('sharing.invite.action')}
      icon={UserPlus}
      onPress={() => runIfUnlocked(openInvitation)}
    />
  );

  return (
    <Screen title={t('sharing.title')} footer={footer} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {isLocked && (
        <Banner
          tone="brand"
          icon={Lock}
          title={t('sharing.locked.title')}
          message={t('sharing.locked.message')}
        />
      )}
      <QueryContent query={query} skeleton={<Skeleton cardCount={2} />}>
        {(shares) => <ShareList client={client} shares={shares} canInvite={!isLocked} />}
      </QueryContent>
    </Screen>
  );
}

export function SharingScreen({ route }) {
  const { t } = useTranslation();

  return (
    <ClientLoader clientId={route.params.clientId} title={t('sharing.title')}>
      {(client) => <ClientSharing client={client} />}
    </ClientLoader>
  );
}
