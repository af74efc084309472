import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

function getVariantColors(colors, variant) {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: colors.tones.brand,
    danger: colors.tones.error,
    text: { fill: colors.transparent, text: colors.primary },
    dangerText: { fill: colors.transparent, text: colors.tones.error.text },
  }[variant];
}

/** `variant` is primary, secondary, danger, text or dangerText. A loading button ignores presses. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, text } = getVariantColors(colors, variant);
  const isFlat = fill === colors.transparent;

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFlat && styles.flat,
        { backgroundColor: fill },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={text} aria-hidden />}
      {Icon && !isLoading && <Icon size={20} color={text} />}
      <Text
        variant={isFlat ? 'label' : 'labelLarge'}
        isCentred
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  flat: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
