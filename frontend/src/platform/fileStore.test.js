import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';
import { downloadToFile, uploadFromFile } from './fileTransfer';
import { createSharingFile, removeTemporaryFiles } from './temporaryFiles';

import { computeSha256 } from '@test/factories';
import { listFileNames, removeAllFiles, writeCacheFile } from '@test/native/files';

jest.mock('expo-crypto/build/ExpoCrypto', () => require('@test/native/expoCrypto').nativeCrypto);
jest.mock('./fileTransfer');

const CONTENT = '%PDF-1.7 invoice';
const STORAGE_KEY = computeSha256(CONTENT);
const REQUEST = { url: 'https://api.example.org/file', headers: {}, timeoutMs: 1000 };

const files = fileStore.forAccount('account-a');

function importContent(content = CONTENT) {
  return files.importFile(writeCacheFile('DocumentPicker/copy.pdf', content).uri);
}

beforeEach(removeAllFiles);
afterEach(() => jest.restoreAllMocks());

describe('importFile', () => {
  it.each([CONTENT, ''])('returns the hash, size and first bytes of "%s"', async (content) => {
    const { storageKey, sizeBytes, headerBytes } = await importContent(content);

    expect([storageKey, sizeBytes]).toEqual([computeSha256(content), content.length]);
    expect(Buffer.from(headerBytes).toString()).toBe(content);
  });

  it('moves the file out of the cache', async () => {
    await importContent();

    expect(listFileNames(Paths.cache)).toEqual([]);
    expect(await new File(await files.getUri(STORAGE_KEY)).text()).toBe(CONTENT);
  });

  it('stores identical content once', async () => {
    await importContent();
    await importContent();

    expect(listFileNames(Paths.document)).toEqual([STORAGE_KEY]);
  });

  it('hides the file from another account', async () => {
    await importContent();

    expect(await fileStore.forAccount('account-b').hasFile(STORAGE_KEY)).toBe(false);
  });

  it('rejects with storage_failed when the file cannot be moved', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('No space left on device'));

    await expect(importContent()).rejects.toMatchObject({ code: 'storage_failed' });
  });
});

it('measures a temporary file', async () => {
  expect(await fileStore.measureFile(writeCacheFile('copy.pdf', '12345').uri)).toBe(5);
});

it('hashes the bytes that are stored now', async () => {
  await importContent();
  new File(await files.getUri(STORAGE_KEY)).write('altered');

  expect(await files.hashFile(STORAGE_KEY)).toBe(computeSha256('altered'));
});

it('removes a file idempotently', async () => {
  await importContent();

  await files.removeFile(STORAGE_KEY);
  await files.removeFile(STORAGE_KEY);

  expect(await files.hasFile(STORAGE_KEY)).toBe(false);
});

it('rejects a storage key that is a path', async () => {
  await expect(files.readBytes(`../account-b/${STORAGE_KEY}`)).rejects.toThrow('storageKey must');
});

describe('uploadFile', () => {
  it('uploads the stored file', async () => {
    await importContent();

    await files.uploadFile(STORAGE_KEY, REQUEST);

    expect(await uploadFromFile.mock.lastCall[0].text()).toBe(CONTENT);
  });

  it('rejects with file_missing when the file is not stored', async () => {
    await expect(files.uploadFile(STORAGE_KEY, REQUEST)).rejects.toMatchObject({
      code: 'file_missing',
    });
  });
});

describe('downloadFile', () => {
  it('stores the download under its key', async () => {
    downloadToFile.mockImplementation(async (file) => file.write(CONTENT));

    await files.downloadFile(STORAGE_KEY, REQUEST);

    expect(await files.hashFile(STORAGE_KEY)).toBe(STORAGE_KEY);
  });

  it('keeps no partial file', async () => {
    downloadToFile.mockImplementation(async (file) => {
      file.write('%PDF');
      throw new Error('Connection reset');
    });

    await expect(files.downloadFile(STORAGE_KEY, REQUEST)).rejects.toThrow('Connection reset');

    expect(listFileNames(Paths.document)).toEqual([]);
  });

  it('keeps no download whose hash is not its key', async () => {
    downloadToFile.mockImplementation(async (file) => file.write('<html>Wi-Fi login</html>'));

    await expect(files.downloadFile(STORAGE_KEY, REQUEST)).rejects.toMatchObject({
      code: 'hash_mismatch',
    });

    expect(listFileNames(Paths.document)).toEqual([]);
  });
});

describe('forRemoteSessions', () => {
  const remoteFiles = fileStore.forRemoteSessions();

  it.each([
    ['on request', () => remoteFiles.removeAllFiles()],
    ['at launch', removeTemporaryFiles],
  ])(
    "removes its files and the last export %s, and keeps the account's",
    async (_, removeFiles) => {
      await importContent();
      downloadToFile.mockImplementation(async (file) => file.write(CONTENT));
      await remoteFiles.downloadFile(STORAGE_KEY, REQUEST);
      createSharingFile('pack.pdf').write(CONTENT);

      await removeFiles();

      expect(listFileNames(Paths.cache)).toEqual([]);
      expect(await files.hasFile(STORAGE_KEY)).toBe(true);
    },
  );
});
