import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './fontScale';

import { MIN_TOUCH_TARGET, spacing, useTheme } from '@/theme';

/**
 * A row of a RowGroup. It starts with an icon tile or `leading`, and ends with `trailing` or, when
 * it can be pressed, a chevron. Large text takes the room of the decoration at its start.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  ...containerProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;

  return (
    <Container {...containerProps} onPress={onPress && (() => onPress())} style={styles.row}>
      {!isLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <Column isFlexible>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.secondaryText} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
