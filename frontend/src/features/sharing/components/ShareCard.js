import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShareActions } from '../hooks/useShareActions';
import { ROLE_ICONS } from '../shareRoles';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDeviceDate } from '@/locales/format';
import { spacing } from '@/theme';

const STATUS_STYLES = {
  active: { tone: 'success', icon: Check },
  pending: { tone: 'warning', icon: Clock },
  revoked: { tone: 'neutral', icon: Ban },
};

/** One viewer of `client`. Without `canInvite`, access can only be revoked. */
export function ShareCard({ client, share, canInvite }) {
  const { t } = useTranslation();
  const { inviteAgain, revokeAccess, error, isPending } = useShareActions(client, share);
  const { viewerEmail, role, status } = share;
  const date = formatDeviceDate(share.revokedAt ?? share.createdAt);

  function renderAction(textKey, variant, onPress) {
    const label = t(textKey);
    return (
      <Button
        label={label}
        aria-label={`${label}, ${viewerEmail}`}
        variant={variant}
        isDisabled={isPending}
        onPress={onPress}
      />
    );
  }

  return (
    <Card>
      <Row style={styles.details}>
        <IconTile icon={ROLE_ICONS[role]} tone={status === 'revoked' ? 'neutral' : 'info'} />
        <Column gap="xs" isFlexible accessible>
          <Text variant="label">{viewerEmail}</Text>
          <Row gap="xs" isWrapping>
            <Badge label={t(`sharing.status.${status}.label`)} {...STATUS_STYLES[status]} />
            <Badge label={t(`sharing.roles.${role}.label`)} />
          </Row>
          <Text variant="caption" color="secondaryText">
            {t(`sharing.status.${status}.description`, { date })}
          </Text>
        </Column>
      </Row>
      {error && <ErrorBanner error={error} />}
      {(canInvite || status !== 'revoked') && (
        <Row isWrapping style={styles.actions}>
          {canInvite &&
            status !== 'active' &&
            renderAction(`sharing.inviteAgain.${status}`, 'text', inviteAgain)}
          {status !== 'revoked' &&
            renderAction(`sharing.revoke.${status}.action`, 'dangerText', revokeAccess)}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start' },
  actions: { justifyContent: 'flex-end', rowGap: 0, marginVertical: -spacing.sm },
});
