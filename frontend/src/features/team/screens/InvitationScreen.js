import Building from 'lucide-react-native/icons/building-2';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { FactList } from '../components/FactList';
import { useInvitationResponse } from '../hooks/useInvitationResponse';
import { describeInviter } from '../teamText';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { useAuth } from '@/context/AuthContext';

function ResponseFooter({ response, canAccept }) {
  const { t } = useTranslation();

  return (
    <>
      {response.error && <ErrorBanner error={response.error} />}
      <Row>
        <Column isFlexible>
          <Button
            variant="secondary"
            label={t('team.declineInvitation.action')}
            isLoading={response.isDeclining}
            isDisabled={response.isAccepting}
            onPress={response.decline}
          />
        </Column>
        <Column isFlexible>
          <Button
            label={t('team.invitation.accept')}
            isLoading={response.isAccepting}
            isDisabled={!canAccept || response.isDeclining}
            onPress={response.accept}
          />
        </Column>
      </Row>
    </>
  );
}

/** The route param `invitation` is one of the user's `invitations`. */
export function InvitationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { invitation } = route.params;
  const { user } = useAuth();
  const response = useInvitationResponse(invitation);
  const isOpen = user.invitations.some(({ id }) => id === invitation.id);
  const blockingProvider = !response.hasResponded && user.provider;

  if (!isOpen && !response.hasResponded) {
    return (
      <Screen title={t('team.invitation.title')}>
        <EmptyState
          icon={MailX}
          tone="info"
          title={t('team.invitation.closed.title')}
          message={t('team.invitation.closed.message', { name: invitation.providerName })}
          action={{ label: t('common.done'), variant: 'secondary', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('team.invitation.title')}
      footer={<ResponseFooter response={response} canAccept={!blockingProvider} />}
    >
      {blockingProvider && (
        <Banner
          tone="warning"
          message={t(`team.invitation.blocked.${blockingProvider.isAdmin ? 'admin' : 'member'}`, {
            name: blockingProvider.name,
          })}
        />
      )}
      <RowGroup>
        <ListRow
          icon={Building}
          title={invitation.providerName}
          subtitle={describeInviter(t, invitation)}
        />
      </RowGroup>
      {user.role !== 'worker' && <Banner message={t('team.invitation.roleChange')} />}
      <SectionHeader title={t('team.invitation.factsTitle')} />
      <FactList audience="member" />
    </Screen>
  );
}
