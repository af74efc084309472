import Building from 'lucide-react-native/icons/building-2';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { leaveProvider } from '../api/teamApi';
import { FactList } from '../components/FactList';
import { ProviderRow } from '../components/ProviderRow';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useAuth } from '@/context/AuthContext';
import { useOpenSessions } from '@/context/useSessions';
import { useSyncStatus } from '@/context/useSyncStatus';

/** A worker's view of their team. */
export function MembershipScreen({ navigation }) {
  const { t } = useTranslation();
  const { provider } = useAuth().user;
  const departure = useConfirmedRequest('leave', leaveProvider);
  const { unsyncedCount } = useSyncStatus();
  const { data: openSessions = [] } = useOpenSessions();

  if (!provider) {
    return (
      <Screen title={t('team.membership.title')}>
        <EmptyState
          icon={Building}
          tone="info"
          title={t('team.membership.ended.title')}
          message={t('team.membership.ended.message')}
          action={{ label: t('common.done'), variant: 'secondary', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {departure.error && <ErrorBanner error={departure.error} />}
      <Button
        variant="danger"
        icon={DoorOpen}
        label={t('team.leave.action')}
        isLoading={departure.isPending}
        onPress={() => departure.submit({ name: provider.name })}
      />
    </>
  );

  return (
    <Screen title={t('team.membership.title')} footer={footer}>
      {unsyncedCount + openSessions.length > 0 && (
        <Banner tone="warning" message={t('team.membership.unfinishedWork')} />
      )}
      <RowGroup>
        <ProviderRow provider={provider} />
      </RowGroup>
      <SectionHeader title={t('team.membership.factsTitle')} />
      <FactList audience="member" />
    </Screen>
  );
}
