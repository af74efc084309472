import { Touchable } from './Touchable';

import { createThemedStyles, MIN_TOUCH_TARGET, radius, useTheme } from '@/theme';

/** `label` is what a screen reader announces. `color` is a key of the theme's colours. */
export function IconButton({ icon: Icon, label, color = 'text', isOutlined, isDisabled, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined, isDisabled && styles.disabled]}
    >
      <Icon size={isOutlined ? 20 : 24} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  outlined: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
