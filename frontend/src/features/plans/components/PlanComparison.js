import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { FREE_SESSION_LIMIT, includesPlan, PLAN_BY_FEATURE, PLANS } from '@/domain/plans';
import { spacing, useTheme } from '@/theme';

const FIRST_PLAN_BY_ROW = {
  freeSessions: 'free',
  records: 'free',
  archive: 'free',
  unlimited: 'pro',
  ...PLAN_BY_FEATURE,
  dashboard: 'provider',
  bulkExport: 'provider',
};

function ComparisonRow({ name }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`plans.comparison.rows.${name}`, { limit: FREE_SESSION_LIMIT });
  const firstPlan = FIRST_PLAN_BY_ROW[name];

  return (
    <Row
      accessible
      role="group"
      aria-label={`${title}: ${t(`plans.comparison.includedFrom.${firstPlan}`)}`}
      style={styles.row}
    >
      <Text variant="caption" style={styles.title}>
        {title}
      </Text>
      {PLANS.map((plan) => (
        <View key={plan} style={styles.cell}>
          {includesPlan(plan, firstPlan) ? (
            <Check size={18} strokeWidth={2.5} color={colors.primary} />
          ) : (
            <Minus size={14} color={colors.secondaryText} />
          )}
        </View>
      ))}
    </Row>
  );
}

export function PlanComparison() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <Row style={styles.row}>
        <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {t('plans.comparison.title')}
        </Text>
        {PLANS.map((plan) => (
          <View key={plan} aria-hidden style={styles.cell}>
            <Text variant="smallStrong" color="secondaryText" allowFontScaling={false}>
              {t(`plans.names.${plan}`)}
            </Text>
          </View>
        ))}
      </Row>
      {Object.keys(FIRST_PLAN_BY_ROW).map((name) => (
        <ComparisonRow key={name} name={name} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: spacing.md },
  title: { flex: 1 },
  cell: { width: 52, alignItems: 'center' },
});
