import { StyleSheet } from 'react-native';

import { ArchivedBanner } from './ArchivedBanner';
import { ClientActions } from './ClientActions';
import { ClientBadges } from './ClientBadges';
import { ClientDetails } from './ClientDetails';
import { ClientTotals } from './ClientTotals';

import { Avatar } from '@/components/Avatar';
import { NameHeading } from '@/components/NameHeading';
import { Column, Row } from '@/components/Stack';
import { spacing } from '@/theme';

/** Who the client is, and their totals once they have sessions. */
export function ClientOverview({ client, onExport, hasSessions }) {
  return (
    <Column gap="md" style={styles.overview}>
      <Row>
        <Avatar name={client.name} />
        <Column gap="xs" isFlexible>
          <NameHeading name={client.name} />
          <ClientBadges client={client} fundingTone="brand" />
        </Column>
      </Row>
      {client.archived && <ArchivedBanner client={client} />}
      {hasSessions && <ClientTotals clientId={client.id} />}
      <ClientDetails client={client} />
      <ClientActions client={client} hasSessions={hasSessions} onExport={onExport} />
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: spacing.md } });
