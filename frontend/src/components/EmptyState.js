import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

import { radius, spacing, useTheme } from '@/theme';

const REGULAR_LAYOUT = {
  haloSize: 132,
  discSize: 100,
  iconSize: 40,
  gap: 'xl',
  padding: spacing.xxl,
};
const COMPACT_LAYOUT = { haloSize: 80, discSize: 60, iconSize: 28, gap: 'md', padding: spacing.sm };

/** Fills the space of missing content. `action` holds the props of the next step's Button. */
export function EmptyState({ icon: Icon, tone = 'brand', title, message, action }) {
  const { fill, text } = useTheme().colors.tones[tone];
  const { haloSize, discSize, iconSize, gap, padding } = useIsShortWindow()
    ? COMPACT_LAYOUT
    : REGULAR_LAYOUT;

  return (
    <Column gap={gap} isCentred style={[styles.container, { paddingVertical: padding }]}>
      <View style={[styles.circle, { width: haloSize }]}>
        <View style={[styles.halo, { backgroundColor: fill }]} />
        <View style={[styles.circle, { width: discSize, backgroundColor: fill }]}>
          <Icon size={iconSize} color={text} />
        </View>
      </View>
      <Column gap="sm">
        <Text variant="heading" role="heading" isCentred>
          {title}
        </Text>
        {message && (
          <Text color="secondaryText" isCentred>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.45 },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  action: { minWidth: 160, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
