import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useEvidenceFileUri } from '../hooks/useEvidenceFile';

import { createThemedStyles, radius, useTheme } from '@/theme';

/** A square preview of an image file. The control around it carries the accessible label. */
export function EvidenceThumbnail({ sessionId, storageKey, style }) {
  const styles = useStyles();
  const iconColor = useTheme().colors.tones.neutral.text;
  const { data: uri, error, isPending } = useEvidenceFileUri(sessionId, storageKey);
  const ErrorIcon = error?.code === 'network_unavailable' ? CloudOff : ImageOff;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {isPending && <ActivityIndicator color={iconColor} />}
      {error && <ErrorIcon size={24} color={iconColor} />}
      {/* A disk cache would keep a copy outside the account's files. */}
      {uri && <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.tones.neutral.fill,
  },
}));
