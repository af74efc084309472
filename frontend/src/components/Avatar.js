import { View } from 'react-native';

import { Text } from './Text';

import { createThemedStyles, radius } from '@/theme';

function getInitials(name) {
  const initials = name
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => [...word][0]);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="labelLarge" tone="info" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.info.fill,
  },
}));
