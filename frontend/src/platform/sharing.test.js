import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

import { listFileNames, removeAllFiles } from '@test/native/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function sharePdf(fileName) {
  await sharing.shareBytes({ fileName, mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) });
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(removeAllFiles);

it('keeps the bytes readable after the sheet closes', async () => {
  const file = await sharePdf('pack.pdf');

  expect([...(await file.bytes())]).toEqual([1, 2]);
});

it('tells the sheet the MIME type', async () => {
  const file = await sharePdf('pack.pdf');

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf' });
});

it.each([
  ['Nguyễn O’Connell, Jan 2027.pdf', 'Nguyễn O’Connell, Jan 2027.pdf'],
  ['11/01/2027 #2 [50%].pdf', '11_01_2027 _2 _50__.pdf'],
  ['../../invoice.pdf', '.._.._invoice.pdf'],
  [`${'a'.repeat(251)}.pdf`, `${'a'.repeat(80)}.pdf`],
])('shares "%s" as "%s"', async (fileName, expectedName) => {
  expect((await sharePdf(fileName)).name).toBe(expectedName);
});

it('removes the previously shared file', async () => {
  await sharePdf('first.pdf');
  await sharePdf('second pack.pdf');

  expect(listFileNames(Paths.cache)).toEqual(['second pack.pdf']);
});

describe('shareDownload', () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  function shareArchive({ sizeBytes = 4, ...request } = {}) {
    const { signal } = new AbortController();
    return sharing.shareDownload(
      { fileName: 'archive.zip', mimeType: 'application/zip', sizeBytes },
      { url: 'https://api.example.org/archive', headers: {}, signal, onProgress() {}, ...request },
    );
  }

  beforeEach(() => {
    shareAsync.mockClear();
    download.mockImplementation(async (url, file, { onProgress }) => {
      file.write('PK..');
      onProgress({ bytesWritten: 4, totalBytes: 4 });
    });
  });

  it('shares the downloaded file', async () => {
    await shareArchive();

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('PK..');
  });

  it('reports the bytes written', async () => {
    const onProgress = jest.fn();

    await shareArchive({ onProgress });

    expect(onProgress).toHaveBeenCalledWith(4);
  });

  it("lets the caller's signal cancel the native download", async () => {
    const { signal } = new AbortController();

    await shareArchive({ signal });

    expect(download.mock.lastCall[2].signal).toBe(signal);
  });

  it.each([
    ['a response of another size', 5, 'network_unavailable'],
    ['a file larger than the free space', Number.MAX_SAFE_INTEGER, 'storage_failed'],
  ])('keeps and shares nothing for %s', async (description, sizeBytes, code) => {
    await expect(shareArchive({ sizeBytes })).rejects.toMatchObject({ code });

    expect(listFileNames(Paths.cache)).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
