import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

import { listFileNames, removeAllFiles, writeCacheFile } from '@test/native/files';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///photo.jpg';

function stubImage(uprightSize = { width: 4000, height: 3000 }) {
  const release = jest.fn();
  const saveAsync = jest.fn(async () => ({
    uri: writeCacheFile('ImageManipulator/scaled.jpg').uri,
    base64: 'AAAA',
  }));
  const resize = jest.fn();
  const renderAsync = async () => ({ ...uprightSize, saveAsync, release });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync, release });
  return { resize, saveAsync, release };
}

beforeEach(removeAllFiles);

it.each([
  [{ width: 4000, height: 3000 }, { width: 2048 }],
  [{ width: 3000, height: 4000 }, { height: 2048 }],
  [{ width: 640, height: 480 }, { width: 640 }],
])('scales a photo of %j to %j', async (uprightSize, expectedSize) => {
  const { resize } = stubImage(uprightSize);

  await imageProcessor.scalePhoto(SOURCE_URI);

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('returns the URI of the scaled photo', async () => {
  stubImage();

  expect(await imageProcessor.scalePhoto(SOURCE_URI)).toMatch(/scaled\.jpg$/);
});

it('returns a thumbnail as a JPEG data URI', async () => {
  stubImage();

  expect(await imageProcessor.createThumbnail(SOURCE_URI, 480)).toBe('data:image/jpeg;base64,AAAA');
});

it('leaves no thumbnail in the cache', async () => {
  stubImage();

  await imageProcessor.createThumbnail(SOURCE_URI, 480);

  expect(listFileNames(Paths.cache)).toEqual([]);
});

it('releases the context and both bitmaps when saving fails', async () => {
  const { saveAsync, release } = stubImage();
  saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(imageProcessor.scalePhoto(SOURCE_URI)).rejects.toThrow('No space left');

  expect(release).toHaveBeenCalledTimes(3);
});
