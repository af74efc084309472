import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { downloadToFile } from './fileTransfer';
import { createPlatformError } from './platformError';
import { createSharingFile, removeIfExists, removeSiblingFiles } from './temporaryFiles';

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} .,'’()_-]/gu;
// File systems allow 255 bytes in a name, and a character can take 3.
const MAX_STEM_LENGTH = 80;

/** Resolves when the share sheet closes, whether the user sent the file or cancelled. */
async function shareBytes({ fileName, mimeType, bytes }) {
  const file = createSharingFile(sanitiseFileName(fileName));
  file.write(bytes);
  // On Android the receiving app reads the file after the sheet closes, so it is removed only by
  // the next share or the next launch.
  removeSiblingFiles(file.uri);
  await shareAsync(file.uri, { mimeType });
}

/**
 * Streams `url` to a file, outside JavaScript's memory, and shares it. `onProgress` receives the
 * bytes written. There is no overall timeout, since a file can be gigabytes; the native clients fail
 * a stalled transfer.
 */
async function shareDownload({ fileName, mimeType, sizeBytes }, { onProgress, ...request }) {
  const file = createSharingFile(sanitiseFileName(fileName));
  removeSiblingFiles(file.uri);
  removeIfExists(file);
  if (Paths.availableDiskSpace < sizeBytes) {
    throw createPlatformError('storage_failed', `Fewer than ${sizeBytes} bytes are free.`);
  }
  try {
    await downloadToFile(file, {
      ...request,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    // A captive portal answers 200 with its own page.
    if (file.size !== sizeBytes) {
      const message = `The download has ${file.size} bytes, not ${sizeBytes}.`;
      throw createPlatformError('network_unavailable', message);
    }
  } catch (error) {
    removeIfExists(file);
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}

function sanitiseFileName(fileName) {
  const { name, ext } = Paths.parse(fileName.replace(UNSAFE_CHARACTERS, '_'));
  return Array.from(name).slice(0, MAX_STEM_LENGTH).join('') + ext;
}

export const sharing = { shareBytes, shareDownload };
