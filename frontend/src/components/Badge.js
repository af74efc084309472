import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

import { radius, spacing, useTheme } from '@/theme';

export function Badge({ label, icon: Icon, tone = 'neutral' }) {
  const { fill, text } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {Icon && <Icon size={13} color={text} />}
      <Text variant="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
