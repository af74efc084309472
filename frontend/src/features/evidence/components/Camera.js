import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '../hooks/useCameraPermission';

import { CameraCapture } from './CameraCapture';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { darkTheme, ThemeContext } from '@/theme';

/** A camera screen, or why the camera cannot be used. Takes the props of CameraCapture. */
export function Camera(captureProps) {
  const { t } = useTranslation();
  const { query, openSettings } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (query.data && !hasFailed) {
    return (
      <ThemeContext value={darkTheme}>
        <CameraCapture {...captureProps} onCameraError={() => setHasFailed(true)} />
      </ThemeContext>
    );
  }

  const problem = hasFailed ? 'unavailable' : 'denied';
  const action = hasFailed
    ? { label: t('common.retry'), onPress: () => setHasFailed(false) }
    : { label: t('common.openSettings'), icon: Settings, onPress: openSettings };

  return (
    <Screen title={captureProps.title}>
      <QueryContent query={query} skeleton={null}>
        {() => (
          <EmptyState
            icon={CameraOff}
            tone="warning"
            title={t(`evidence.camera.${problem}.title`)}
            message={t(`evidence.camera.${problem}.message`)}
            action={action}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
