import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowWindow } from './useIsNarrowWindow';

import { createThemedStyles, radius, spacing, useTheme } from '@/theme';

const OVERLAP_HEIGHT = 32;

/**
 * The `hero` of a Screen. `topBar` spans the full width above `children`; with `isOverlapped` the
 * screen's first card rides over the bottom edge.
 */
export function GradientHeader({ topBar, isOverlapped, style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={colors.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: insets.top }, isOverlapped && styles.overlapped]}
    >
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {topBar}
      <View style={[styles.content, !topBar && styles.contentWithoutBar, style]}>{children}</View>
    </LinearGradient>
  );
}

/** A short status on the gradient. With `onPress` it is a button. */
export function HeaderPill({ icon: Icon, label, onPress, ...containerProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container {...containerProps} onPress={onPress} hitSlop={spacing.sm} style={styles.pill}>
      <Icon size={16} color={colors.onHeader} />
      <Text
        variant="captionStrong"
        color="onHeader"
        maxFontSizeMultiplier={1.3}
        style={styles.pillLabel}
      >
        {label}
      </Text>
    </Container>
  );
}

/** Figures on the gradient. Each of `stats` is `{value, label}`. */
export function HeaderStats({ stats }) {
  const styles = useStyles();
  const valueVariant = useIsNarrowWindow() ? 'subheading' : 'heading';

  return (
    <Row style={styles.stats}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.dividedStat]}>
          <Text variant={valueVariant} color="onHeader" isCentred maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="small" color="onHeader" isCentred maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    overflow: 'hidden',
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  overlapped: { paddingBottom: OVERLAP_HEIGHT - spacing.sm, marginBottom: -OVERLAP_HEIGHT },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.headerCircle },
  topCircle: { width: 220, height: 220, top: -80, right: -70 },
  bottomCircle: { width: 150, height: 150, bottom: -60, left: -50 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  contentWithoutBar: { paddingTop: spacing.lg },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.headerInset,
  },
  pillLabel: { flexShrink: 1 },
  stats: {
    gap: 0,
    alignItems: 'stretch',
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.headerInset,
  },
  stat: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.headerDivider },
}));
