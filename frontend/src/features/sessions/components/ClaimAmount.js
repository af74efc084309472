import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCents } from '@/domain/money';
import { describeQuantity } from '@/locales/claimText';
import { createThemedStyles, radius, spacing } from '@/theme';

/** The quantity, rate and amount of a result of `getClaimLine`. */
export function ClaimAmount({ line }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAmount = line.amountCents !== undefined;

  return (
    <Row accessible aria-live="polite" style={styles.panel}>
      <Text variant="caption" tone="brand" style={styles.quantity}>
        {describeQuantity(line)}
      </Text>
      <Text variant={hasAmount ? 'subheading' : 'captionStrong'} tone="brand" isTabular>
        {hasAmount ? formatCents(line.amountCents) : t('claims.card.noRate')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tones.brand.fill,
  },
  quantity: { flex: 1 },
}));
