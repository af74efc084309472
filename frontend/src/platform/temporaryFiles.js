import { Directory, File, Paths } from 'expo-file-system';

import { crypto } from './crypto';

// The cache directories in which the native modules leave photos, invoices and PDFs.
const MODULE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'Print', 'uploads'];

/** The files of sessions that others recorded. Access may have ended while the app was closed. */
export const remoteDirectory = new Directory(Paths.cache, 'remote');
const sharingDirectory = new Directory(Paths.cache, 'sharing');
// Not in the cache, which the system may purge while a file is being hashed.
const stagingDirectory = new Directory(Paths.document, 'staging');

/** Returns a path for a file that is not yet complete or not yet hashed. */
export function createStagingFile() {
  stagingDirectory.create({ idempotent: true });
  return new File(stagingDirectory, crypto.createUuid());
}

export function createSharingFile(fileName) {
  sharingDirectory.create({ idempotent: true });
  return new File(sharingDirectory, fileName);
}

export function removeIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** Leaves the file at `uri` as the only one in its directory, so that earlier ones never pile up. */
export function removeSiblingFiles(uri) {
  const { name, parentDirectory } = new File(uri);
  parentDirectory
    .list()
    .filter((sibling) => sibling.name !== name)
    .forEach((sibling) => sibling.delete());
}

/** The copy that the last export left for the share sheet may hold the same records. */
export function removeRemoteFiles() {
  [remoteDirectory, sharingDirectory].forEach(removeIfExists);
}

export function removeTemporaryFiles() {
  const moduleDirectories = MODULE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  [...moduleDirectories, remoteDirectory, sharingDirectory, stagingDirectory].forEach(
    removeIfExists,
  );
}
