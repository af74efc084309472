import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { describeLastSession } from '@/features/sessions/sessionText';
import { spacing } from '@/theme';

const MAX_CLIENT_COUNT = 3;

/** Shortcuts to Start Session for the first few of `clients`. */
export function RecentClientsCard({ clients, onSelect }) {
  const { t } = useTranslation();

  return (
    <Card title={t('home.quickStart')} style={styles.card}>
      {clients.slice(0, MAX_CLIENT_COUNT).map((client) => (
        <ListRow
          key={client.id}
          aria-label={t('home.startFor', { name: client.name })}
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={describeLastSession(t, client)}
          trailing={<IconTile icon={Play} />}
          onPress={() => onSelect(client.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.xs } });
