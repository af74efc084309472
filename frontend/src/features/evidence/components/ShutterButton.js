import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radius, spacing } from '@/theme';

export function ShutterButton({ isDisabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('evidence.camera.shutter')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={styles.disc} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.primary,
  },
  disc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.text },
  disabled: { opacity: 0.5 },
}));
