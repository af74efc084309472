import { View } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

/** Gives a control that is not a text input the outline and label of a TextField. */
export function FieldFrame({ label, error, hint, children }) {
  const styles = useStyles();

  return (
    <FieldMessage error={error} hint={hint}>
      <View style={[styles.frame, error && styles.invalidFrame]}>
        {children}
        <Text
          aria-hidden
          variant="small"
          color="secondaryText"
          tone={error ? 'error' : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </FieldMessage>
  );
}

/** The pressable value inside a FieldFrame. */
export function FieldButton({ label, text, isPlaceholder, icon: Icon, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={onPress} style={styles.button}>
      <Text
        variant="bodyLarge"
        color={isPlaceholder ? 'secondaryText' : 'text'}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon size={20} color={colors.secondaryText} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    // The offset of Paper's outline, which leaves room for the label.
    marginTop: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalidFrame: { borderWidth: 2, borderColor: colors.tones.error.text },
  label: {
    position: 'absolute',
    top: -spacing.sm,
    left: spacing.md,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
}));
