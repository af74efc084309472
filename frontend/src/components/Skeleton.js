import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { Column, Row } from './Stack';

import { createThemedStyles, radius } from '@/theme';

/** Stands in for `cardCount` list cards while they load. */
export function Skeleton({ cardCount = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')} accessible>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.circle} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { width: 48, height: 48, borderRadius: radius.pill, backgroundColor: colors.border },
  line: { width: '85%', height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  shortLine: { width: '55%' },
}));
