import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { DurationCapBanner } from '@/features/sessions/components/DurationCapBanner';
import { SessionBadge } from '@/features/sessions/components/SessionBadges';
import { SessionTimer } from '@/features/sessions/components/SessionTimer';
import { useHasReachedCap } from '@/features/sessions/hooks/useDurationCap';
import { describeService } from '@/features/sessions/sessionText';
import { spacing } from '@/theme';

export function ActiveSessionCard({ summary, onOpen }) {
  const { t } = useTranslation();
  const hasReachedCap = useHasReachedCap(summary);

  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={summary.clientName} />
        <Column isFlexible>
          <Row gap="xs" isWrapping style={styles.status}>
            <SessionBadge name="active" />
            <SessionTimer startAt={summary.startAt} variant="labelLarge" color="primary" />
          </Row>
          <Text variant="labelLarge" numberOfLines={2}>
            {summary.clientName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {describeService(t, summary)}
          </Text>
        </Column>
      </Row>
      {hasReachedCap && <DurationCapBanner />}
      <Button label={t('home.openSession')} onPress={() => onOpen(summary)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: { justifyContent: 'space-between', marginBottom: spacing.xs },
});
