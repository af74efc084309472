import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

import { radius, spacing, useTheme } from '@/theme';

/** Fills the space of missing content. `action` holds the props of the next step's Button. */
export function EmptyState({ icon: Icon, tone = 'brand', title, message, action }) {
  const { fill, text } = useTheme().colors.tones[tone];

  return (
    <Column gap="xl" isCentred style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, { backgroundColor: fill }]} />
        <View style={[styles.disc, { backgroundColor: fill }]}>
          <Icon size={40} color={text} />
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
    paddingVertical: spacing.xxl,
  },
  illustration: { width: 132, height: 132, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.45 },
  disc: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  action: { minWidth: 160, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
