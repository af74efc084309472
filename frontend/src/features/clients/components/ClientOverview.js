import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { ArchivedBanner } from './ArchivedBanner';
import { ClientActions } from './ClientActions';
import { ClientBadges } from './ClientBadges';
import { ClientDetails } from './ClientDetails';
import { ClientTotals } from './ClientTotals';

import { Avatar } from '@/components/Avatar';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { spacing } from '@/theme';

// A longer name is set smaller, so that a narrow screen does not break its words.
const MAX_TITLE_LENGTH = 24;

/** Who the client is, and their totals once they have sessions. */
export function ClientOverview({ client, onExport, hasSessions }) {
  const { clientStore } = useAccount();
  const restore = useMutation({ mutationFn: () => clientStore.restoreClient(client.id) });

  return (
    <Column gap="md" style={styles.overview}>
      <Row>
        <Avatar name={client.name} />
        <Column gap="xs" isFlexible>
          <Text
            variant={client.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.5}
          >
            {client.name}
          </Text>
          <ClientBadges client={client} fundingTone="brand" />
        </Column>
      </Row>
      {client.archived && <ArchivedBanner client={client} onRestore={restore.mutate} />}
      {restore.error && <ErrorBanner error={restore.error} />}
      {hasSessions && <ClientTotals clientId={client.id} />}
      <ClientDetails client={client} />
      <ClientActions client={client} hasSessions={hasSessions} onExport={onExport} />
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: spacing.md } });
