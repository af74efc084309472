import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

import { createThemedStyles, radius, spacing } from '@/theme';

/** A surface with an optional heading. With `onPress` the whole card is a button. */
export function Card({ title, onPress, style, children, ...containerProps }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container {...containerProps} onPress={onPress} style={[styles.card, style]}>
      {title && (
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
