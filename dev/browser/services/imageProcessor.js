import { fetchBlob } from './blobs';

const MAX_PHOTO_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

async function createThumbnail(uri, maxSidePx) {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const imageProcessor = {
  createThumbnail,
  scalePhoto: (uri) => createThumbnail(uri, MAX_PHOTO_SIDE_PX),
};
