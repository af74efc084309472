import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

export function IconTile({ icon: Icon, tone = 'brand' }) {
  const { fill, text } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon size={20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
