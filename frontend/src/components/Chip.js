import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './fontScale';

import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

/** A toggle in a wrapping Row, or with `isRemovable` an applied filter that a press removes. */
export function Chip({
  label,
  isSelected = false,
  isRemovable = false,
  role = 'checkbox',
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const iconColor = useTheme().colors.tones.brand.text;
  const isLargeText = useIsLargeText();
  const isFilled = isSelected || isRemovable;
  const accessibilityProps = isRemovable
    ? { 'aria-label': t('common.removeItem', { item: label }) }
    : { role, 'aria-checked': isSelected };

  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, isFilled && styles.filled]}>
        {isSelected && <Check size={15} color={iconColor} />}
        <Text
          variant="captionStrong"
          color="secondaryText"
          tone={isFilled ? 'brand' : undefined}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Text>
        {isRemovable && <X size={15} color={iconColor} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips. Their touch targets already space the lines. */
export function ChipGroup({ children, ...viewProps }) {
  const styles = useStyles();

  return (
    <View {...viewProps} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.tones.brand.fill, backgroundColor: colors.tones.brand.fill },
  label: { flexShrink: 1 },
}));
