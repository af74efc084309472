import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { useClient } from '@/context/useClients';
import { getIncidentRoute } from '@/features/sessions/incidents/incidentRoute';
import { getSessionRoute } from '@/features/sessions/sessionRoutes';
import {
  describeEntryMode,
  describeService,
  formatSessionDate,
} from '@/features/sessions/sessionText';
import { getSyncErrorMessage } from '@/locales/errorMessages';
import { ROUTES } from '@/navigation/routes';
import { spacing } from '@/theme';

const ICONS = {
  session: ClipboardList,
  client: Users,
  incident: TriangleAlert,
  profile: CircleUserRound,
};
const TONES = { local: 'warning', syncing: 'info', failed: 'error' };

function describeItem(t, item) {
  if (item.type !== 'session') return t(`sync.items.${item.type}`);
  const detail = item.status === 'discarded' ? t('sync.items.discarded') : describeService(t, item);
  return [describeEntryMode(t, item), formatSessionDate(item), detail].filter(Boolean).join('\n');
}

/** A discarded session, a deleted client and the profile have no screen to open. */
function useItemRoute(item) {
  const client = useClient(item.id).data;
  if (item.type === 'incident') return getIncidentRoute(item.incident);
  if (client) return [ROUTES.CLIENT_FORM, { clientId: client.id }];
  return item.type === 'session' && item.status !== 'discarded' ? getSessionRoute(item) : null;
}

function FailureDetails({ item, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useAccount();
  const route = useItemRoute(item);
  const retry = useMutation({
    mutationFn: () =>
      item.type === 'session' ? syncEngine.retrySession(item.id) : syncEngine.retryAll(),
  });

  return (
    <>
      <Text variant="caption" tone="error">
        {getSyncErrorMessage(t, item.syncErrorCode)}
      </Text>
      {retry.error && <ErrorBanner error={retry.error} />}
      <Row gap="md" style={styles.actions}>
        <Button
          variant="text"
          label={t('common.retry')}
          aria-label={t('sync.items.retryLabel', { title })}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
        {route && (
          <Button
            variant="text"
            label={t('sync.items.open')}
            aria-label={t('sync.items.openLabel', { title })}
            onPress={() => navigation.navigate(...route)}
          />
        )}
      </Row>
    </>
  );
}

/** `item` is one of the `items` of `useSyncStatus`. */
export function SyncItemCard({ item }) {
  const { t } = useTranslation();
  const title = item.clientName ?? t('sync.items.profileTitle');
  const tone = TONES[item.syncState];

  return (
    <Card>
      <Row>
        <IconTile icon={ICONS[item.type]} tone={tone} />
        <Column gap="xs" isFlexible>
          <Column>
            <Text variant="labelLarge">{title}</Text>
            <Text variant="caption" color="secondaryText">
              {describeItem(t, item)}
            </Text>
          </Column>
          <Row>
            <Badge tone={tone} label={t(`sync.states.${item.syncState}`)} />
          </Row>
        </Column>
      </Row>
      {item.syncState === 'failed' && <FailureDetails item={item} title={title} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginVertical: -spacing.sm },
});
