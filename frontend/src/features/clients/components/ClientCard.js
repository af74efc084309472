import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { ClientBadges } from './ClientBadges';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useTheme } from '@/theme';

export function ClientCard({ client, onPress }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();

  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={client.name} />
        <Column gap="xs" isFlexible>
          <Text variant="labelLarge">{client.name}</Text>
          {Boolean(client.address) && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {client.address}
            </Text>
          )}
          <ClientBadges client={client} />
        </Column>
        {!isNarrow && <ChevronRight size={20} color={colors.secondaryText} />}
      </Row>
    </Card>
  );
}
