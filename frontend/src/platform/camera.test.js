import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { createRef } from 'react';

import { camera } from './camera';

import { listFileNames, removeAllFiles, writeCacheFile } from '@test/native/files';

function renderViewfinder() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder {...props} />);
  return props;
}

function stubPicture() {
  const { uri } = writeCacheFile('Camera/new.jpg');
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri });
  return uri;
}

beforeEach(removeAllFiles);

it.each([true, false])('reports a permission request with granted %s', async (granted) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

it('returns the URI of the photo', async () => {
  const uri = stubPicture();

  expect(await renderViewfinder().ref.current.takePhoto()).toBe(uri);
});

it('removes earlier full-size photos', async () => {
  writeCacheFile('Camera/earlier.jpg');
  stubPicture();

  await renderViewfinder().ref.current.takePhoto();

  expect(listFileNames(Paths.cache)).toEqual(['new.jpg']);
});

it('reports that the camera is ready', () => {
  const { onReady } = renderViewfinder();

  fireEvent(screen.root, 'cameraReady');

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('reports a mount error as camera_unavailable', () => {
  const { onError } = renderViewfinder();

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera in use' } });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'camera_unavailable' }));
});
