import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_SIDE_PX = 2048;
const PHOTO_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };
const THUMBNAIL_OPTIONS = { format: SaveFormat.JPEG, compress: 0.6, base64: true };

/** Resolves to a temporary JPEG that is upright and has no EXIF data. */
async function scalePhoto(uri) {
  const result = await saveScaledImage(uri, MAX_PHOTO_SIDE_PX, PHOTO_OPTIONS);
  return result.uri;
}

async function createThumbnail(uri, maxSidePx) {
  const result = await saveScaledImage(uri, maxSidePx, THUMBNAIL_OPTIONS);
  new File(result.uri).delete();
  return `data:image/jpeg;base64,${result.base64}`;
}

async function saveScaledImage(uri, maxSidePx, saveOptions) {
  const context = ImageManipulator.manipulate(uri);
  // Decoding applies the EXIF rotation, so only a rendered image has the upright dimensions.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longerSide]: Math.min(original[longerSide], maxSidePx) });
  const scaled = await context.renderAsync();
  try {
    return await scaled.saveAsync(saveOptions);
  } finally {
    // A pack scales hundreds of photos, too quickly for the garbage collector to free the bitmaps.
    [context, original, scaled].forEach((nativeObject) => nativeObject.release());
  }
}

export const imageProcessor = { scalePhoto, createThumbnail };
