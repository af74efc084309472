import CalendarX from 'lucide-react-native/icons/calendar-x';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from './ScoreRing';

import { radius, useTheme } from '@/theme';

/** The score ring of a visit. A no-show has no score to show, and gets an icon of the same size. */
export function SessionMark({ isNoShow, score, size = 48 }) {
  const { fill, text } = useTheme().colors.tones.warning;

  if (!isNoShow) return <ScoreRing score={score} size={size} />;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <CalendarX size={size * 0.45} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
