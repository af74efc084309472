import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { createPlatformError } from './platformError';
import { removeSiblingFiles } from './temporaryFiles';

async function requestPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

/** After `onReady`, `ref.takePhoto()` resolves to a file that lasts until the next photo. */
function Viewfinder({ ref, style, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await cameraRef.current.takePictureAsync();
      removeSiblingFiles(uri);
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(createPlatformError('camera_unavailable', message))}
    />
  );
}

export const camera = { requestPermission, Viewfinder };
