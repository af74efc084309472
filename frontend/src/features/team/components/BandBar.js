import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius, useTheme } from '@/theme';

const BANDS = ['strong', 'fair', 'weak'];
const BAR_HEIGHT = 8;

/** A bar of `counts` by score band. `fullCount` sessions fill its width. */
export function BandBar({ counts, fullCount }) {
  const { colors } = useTheme();
  const { sessionCount } = counts;

  if (sessionCount === 0) return <View style={[styles.part, { backgroundColor: colors.border }]} />;
  return (
    <View style={[styles.bar, { width: `${(100 * sessionCount) / fullCount}%` }]}>
      {BANDS.filter((band) => counts[`${band}Count`] > 0).map((band) => (
        <View
          key={band}
          style={[
            styles.part,
            { flexGrow: counts[`${band}Count`], backgroundColor: colors.band[band] },
          ]}
        />
      ))}
    </View>
  );
}

/** Names the bands' colours, each with its number from `counts`. */
export function BandLegend({ counts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row isWrapping>
      {BANDS.map((band) => (
        <Row key={band} gap="xs">
          <View style={[styles.part, { backgroundColor: colors.band[band] }]} />
          <Text variant="caption" color="secondaryText">
            {t(`team.bands.${band}`, { count: counts[`${band}Count`] })}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  part: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.pill },
});
