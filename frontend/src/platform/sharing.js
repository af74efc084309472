import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharingFile, removeSiblingFiles } from './temporaryFiles';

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

function sanitiseFileName(fileName) {
  const { name, ext } = Paths.parse(fileName.replace(UNSAFE_CHARACTERS, '_'));
  return Array.from(name).slice(0, MAX_STEM_LENGTH).join('') + ext;
}

export const sharing = { shareBytes };
