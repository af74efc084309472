import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

const TONE_ICONS = {
  brand: Info,
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

/** An inline notice. `action` is `{label, onPress}`. */
export function Banner({ tone = 'info', icon: Icon = TONE_ICONS[tone], title, message, action }) {
  const { fill, text } = useTheme().colors.tones[tone];
  useAnnouncement(tone === 'error' && [title, message].filter(Boolean).join('. '));

  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon size={22} color={text} />
      <Column isFlexible>
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
