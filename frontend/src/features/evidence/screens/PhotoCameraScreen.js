import HandHeart from 'lucide-react-native/icons/hand-heart';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Camera } from '../components/Camera';
import { OpenSessionLoader } from '../components/OpenSessionLoader';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { EvidenceThumbnail } from '@/features/sessions/components/EvidenceThumbnail';

function PhotoCount({ session }) {
  const { t } = useTranslation();
  const latestPhoto = session.photos.at(-1);

  return (
    <Column gap="xs" isCentred>
      {latestPhoto && (
        <EvidenceThumbnail
          sessionId={session.id}
          storageKey={latestPhoto.storageKey}
          style={styles.thumbnail}
        />
      )}
      <Text variant="small" isCentred aria-live="polite" maxFontSizeMultiplier={1.3}>
        {t('evidence.camera.count', { photoCount: session.photos.length, limit: MAX_PHOTO_COUNT })}
      </Text>
    </Column>
  );
}

export function PhotoCameraScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const title = t('evidence.tiles.photo.title');
  const doneAction = { label: t('common.done'), onPress: navigation.goBack };

  return (
    <OpenSessionLoader sessionId={route.params.sessionId} title={title}>
      {(session) =>
        session.photos.length < MAX_PHOTO_COUNT ? (
          <Camera
            title={title}
            notice={{ icon: HandHeart, message: t('evidence.camera.consent') }}
            leading={<PhotoCount session={session} />}
            trailing={<Button variant="text" {...doneAction} />}
            savePhoto={(photo) => recorder.addPhoto(session.id, photo)}
          />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon={Images}
              title={t('evidence.camera.limitReached', { limit: MAX_PHOTO_COUNT })}
              message={t('errors.too_many_photos')}
              action={doneAction}
            />
          </Screen>
        )
      }
    </OpenSessionLoader>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 48 } });
