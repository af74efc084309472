import { useMutation } from '@tanstack/react-query';
import Cake from 'lucide-react-native/icons/cake';
import FileDown from 'lucide-react-native/icons/file-down';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArchivedBanner } from './ArchivedBanner';
import { ClientBadges } from './ClientBadges';
import { ClientTotals } from './ClientTotals';
import { SharingRow } from './SharingRow';
import { TeamSessionsRow } from './TeamSessionsRow';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { formatDate } from '@/locales/format';
import { spacing } from '@/theme';

// A longer name is set smaller, so that a narrow screen does not break its words.
const MAX_TITLE_LENGTH = 24;

function listDetails({ fundingType, fundingRef, dob, address, notes }) {
  return [
    { key: `fundingRef.${fundingType}`, icon: IdCard, value: fundingRef },
    { key: 'dob', icon: Cake, value: dob && formatDate(dob) },
    { key: 'address', icon: House, value: address },
    { key: 'notes', icon: StickyNote, value: notes },
  ].filter(({ value }) => value);
}

/** Who the client is, and their totals once they have sessions. */
export function ClientOverview({ client, onExport, hasSessions }) {
  const { t } = useTranslation();
  const { clientStore } = useAccount();
  const restore = useMutation({ mutationFn: () => clientStore.restoreClient(client.id) });
  const details = listDetails(client);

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
      {hasSessions && (
        <>
          <ClientTotals clientId={client.id} />
          <Button variant="secondary" icon={FileDown} label={t('export.open')} onPress={onExport} />
        </>
      )}
      <TeamSessionsRow client={client} />
      {details.length > 0 && (
        <RowGroup>
          {details.map(({ key, icon, value }) => (
            <ListRow
              key={key}
              icon={icon}
              tone="info"
              title={t(`clients.page.details.${key}`)}
              subtitle={value}
            />
          ))}
        </RowGroup>
      )}
      <SharingRow client={client} />
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: spacing.md } });
