import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useClientTotals } from '@/context/useSessions';
import { formatCount, formatDuration } from '@/locales/format';
import { createThemedStyles, spacing } from '@/theme';

export function ClientTotals({ clientId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = useClientTotals(clientId).data;
  const noValue = t('clients.page.noValue');
  const valuesByKey = {
    sessions: totals ? formatCount(totals.sessionCount) : noValue,
    time: totals ? formatDuration(totals.durationMs) : noValue,
    averageScore: totals?.averageScore ?? noValue,
  };

  return (
    <Card style={styles.card}>
      {Object.entries(valuesByKey).map(([key, value], index) => (
        <View key={key} accessible style={[styles.total, index > 0 && styles.dividedTotal]}>
          <Text
            variant="heading"
            isCentred
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </Text>
          <Text variant="small" color="secondaryText" isCentred maxFontSizeMultiplier={1.3}>
            {t(`clients.page.totals.${key}`, { count: totals?.sessionCount })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  total: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  dividedTotal: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
