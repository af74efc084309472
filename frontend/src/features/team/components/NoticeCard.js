import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** Asks for one next step. `action` holds the props of its Button. */
export function NoticeCard({ icon, title, message, action }) {
  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon={icon} />
        <Column isFlexible>
          <Text variant="labelLarge" role="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="secondaryText">
        {message}
      </Text>
      <Button variant="secondary" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
