import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from './Text';

import { useTheme } from '@/theme';

/** Shows `value` out of 100 inside a ring. `label` is what a screen reader announces. */
export function ProgressRing({ value, color, label, size = 48 }) {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 12);
  const centre = size / 2;
  const ringRadius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = { cx: centre, cy: centre, r: ringRadius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} stroke={colors.border} />
        {value > 0 && (
          <Circle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[(circumference * value) / 100, circumference]}
          />
        )}
      </Svg>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.31), lineHeight: Math.round(size * 0.42) }}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
