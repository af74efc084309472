import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme';

export function ClientCard({ client, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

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
          <Row gap="xs" isWrapping>
            <Badge label={t(`common.fundingType.${client.fundingType}`)} />
            {client.syncState !== 'synced' && (
              <Badge tone="warning" icon={CloudOff} label={t('clients.notSynced')} />
            )}
          </Row>
        </Column>
        <ChevronRight size={20} color={colors.secondaryText} />
      </Row>
    </Card>
  );
}
