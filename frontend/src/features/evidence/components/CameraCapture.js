import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoCapture } from '../hooks/usePhotoCapture';

import { ShutterButton } from './ShutterButton';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { listContentStyle, Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { FixedTextLimit } from '@/components/fontScale';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, radius } from '@/theme';

/** The viewfinder, then a preview with Retake. `leading` and `trailing` flank the shutter. */
export function CameraCapture({ title, notice, leading, trailing, savePhoto, onCameraError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { photo, capture, save, discardPhoto } = usePhotoCapture(viewfinderRef, savePhoto);

  const previewControls = (
    <Row style={styles.controls}>
      <Button
        label={t('evidence.camera.retake')}
        icon={RotateCcw}
        variant="secondary"
        isDisabled={save.isPending}
        onPress={discardPhoto}
        style={styles.control}
      />
      <Button
        label={t('evidence.camera.keep')}
        icon={Check}
        isLoading={save.isPending}
        onPress={save.mutate}
        style={styles.control}
      />
    </Row>
  );
  const shutterControls = (
    <Row style={styles.controls}>
      <Column isFlexible>{leading}</Column>
      <ShutterButton isDisabled={!isReady || capture.isPending} onPress={capture.mutate} />
      <Column isFlexible>{trailing}</Column>
    </Row>
  );
  const footer = (
    <>
      {capture.error && <Banner tone="error" message={t('evidence.camera.captureFailed')} />}
      {save.error && <ErrorBanner error={save.error} />}
      {photo ? previewControls : shutterControls}
    </>
  );

  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      <View style={listContentStyle}>
        <FixedTextLimit>
          <Banner tone="neutral" {...notice} />
        </FixedTextLimit>
        <View style={styles.frame}>
          {/* Stays mounted under the preview, so Retake does not wait for the camera to start. */}
          <Viewfinder
            ref={viewfinderRef}
            style={StyleSheet.absoluteFill}
            onReady={() => setIsReady(true)}
            onError={onCameraError}
          />
          {photo && (
            <Image
              source={{ uri: photo.uri }}
              accessible
              accessibilityLabel={t('evidence.camera.preview')}
              contentFit="contain"
              cachePolicy="none"
              style={[StyleSheet.absoluteFill, styles.preview]}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  preview: { backgroundColor: colors.surface },
  controls: { minHeight: 76 },
  control: { flexGrow: 1, flexShrink: 1 },
}));
