import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cancelInvitation, sendInvitation } from '../api/teamApi';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';
import { useTeamRequest } from '../hooks/useTeamRequest';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { useToast } from '@/components/ToastProvider';
import { formatDeviceDate } from '@/locales/format';
import { spacing } from '@/theme';

export function SentInvitationCard({ invitation: { id, email, createdAt } }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendTeamRequest = useTeamRequest();
  const cancellation = useConfirmedRequest('cancelInvitation', cancelInvitation);
  const resend = useMutation({
    mutationFn: () => sendTeamRequest(sendInvitation, email),
    onSuccess: () => showToast(t('team.invite.done', { email })),
  });
  const error = cancellation.error ?? resend.error;
  const date = formatDeviceDate(createdAt);

  return (
    <Card style={styles.card}>
      <ListRow icon={Mail} tone="info" title={email} subtitle={t('team.invitedOn', { date })} />
      {error && <ErrorBanner error={error} />}
      <Row isWrapping style={styles.actions}>
        <Button
          variant="text"
          label={t('team.resend.action')}
          aria-label={t('team.resend.label', { email })}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          variant="dangerText"
          label={t('team.cancelInvitation.action')}
          aria-label={t('team.cancelInvitation.label', { email })}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.submit({ id, name: email })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  actions: { justifyContent: 'flex-end', rowGap: 0 },
});
