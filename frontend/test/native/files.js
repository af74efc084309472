import { Directory, File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that expo-file-system ships for Jest. */
export function writeCacheFile(relativePath, content = 'content') {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export function listFileNames(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

export function removeAllFiles() {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
}
