import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { describeLastSession, describeSharer } from '../sharedText';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme';

export function SharedClientCard({ client, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={client.name} />
        <Column gap="xs" isFlexible>
          <Column>
            <Text variant="labelLarge">{client.name}</Text>
            <Text variant="caption" color="secondaryText">
              {[describeSharer(t, client), describeLastSession(t, client)].join('\n')}
            </Text>
          </Column>
          <Row gap="xs" isWrapping>
            <Badge label={t(`common.fundingType.${client.fundingType}`)} />
            {client.archived && <Badge icon={Archive} label={t('shared.archived')} />}
          </Row>
        </Column>
        <ChevronRight size={20} color={colors.secondaryText} />
      </Row>
    </Card>
  );
}
