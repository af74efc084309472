import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatEvidenceDateTime, formatEvidenceTime } from '../evidenceText';

import { EvidenceThumbnail } from './EvidenceThumbnail';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ROUTES } from '@/navigation/routes';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

function RemoveButton({ label, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.removeTarget}>
      <View style={styles.removeDisc}>
        <X size={16} color={colors.onHeader} />
      </View>
    </Touchable>
  );
}

/** Thumbnails that open the viewer. With `onRemove(photo)`, each also has a remove button. */
export function PhotosCard({ session, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: sessionId, photos } = session;

  function openViewer(initialIndex) {
    const images = photos.map(({ storageKey, takenAt, utcOffsetMin }, index) => ({
      storageKey,
      title: t('evidence.photos.position', { number: index + 1, total: photos.length }),
      caption: t('evidence.photos.taken', {
        time: formatEvidenceDateTime(session, takenAt, utcOffsetMin),
      }),
    }));
    navigation.navigate(ROUTES.IMAGE_VIEWER, { sessionId, images, initialIndex });
  }

  return (
    <Card title={t('evidence.photos.title')}>
      <View style={styles.grid}>
        {photos.map((photo, index) => {
          const time = formatEvidenceTime(session, photo.takenAt, photo.utcOffsetMin);
          const number = index + 1;
          return (
            <View key={photo.id} style={styles.cell}>
              <Touchable
                aria-label={t('evidence.photos.view', { number, time })}
                onPress={() => openViewer(index)}
              >
                <EvidenceThumbnail
                  sessionId={sessionId}
                  storageKey={photo.storageKey}
                  style={styles.thumbnail}
                />
                <View style={styles.timestamp}>
                  <Text variant="smallStrong" color="onHeader" maxFontSizeMultiplier={1.2}>
                    {time}
                  </Text>
                </View>
              </Touchable>
              {onRemove && (
                <RemoveButton
                  label={t('evidence.photos.remove.action', { number })}
                  onPress={() => onRemove(photo)}
                />
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  // Centres the spinner or error icon in the space above the timestamp.
  thumbnail: { paddingBottom: spacing.lg },
  timestamp: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  removeDisc: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.backdrop },
}));
