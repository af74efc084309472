import { File, Paths, UploadType } from 'expo-file-system';

import { downloadToFile, uploadFromFile } from './fileTransfer';

const REQUEST = {
  url: 'https://api.example.org/file',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 1,
};

const file = new File(Paths.document, 'file');

function rejectOnAbort(...callArguments) {
  const { signal } = callArguments.at(-1);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
  });
}

describe('uploadFromFile', () => {
  const upload = jest.spyOn(file, 'upload');

  it('sends a multipart PUT with the headers', async () => {
    upload.mockResolvedValue({ status: 200, body: '{}', headers: {} });

    await uploadFromFile(file, REQUEST);

    expect(upload).toHaveBeenCalledWith(
      REQUEST.url,
      expect.objectContaining({
        httpMethod: 'PUT',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers: REQUEST.headers,
      }),
    );
  });

  it('resolves a refusal with lower-case header names', async () => {
    upload.mockResolvedValue({ status: 429, body: '{}', headers: { 'Retry-After': '30' } });

    expect(await uploadFromFile(file, REQUEST)).toEqual({
      status: 429,
      body: '{}',
      headers: { 'retry-after': '30' },
    });
  });

  it('rejects with network_unavailable after the timeout', async () => {
    upload.mockImplementation(rejectOnAbort);

    await expect(uploadFromFile(file, REQUEST)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });
});

describe('downloadToFile', () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  it.each([
    ['iOS', 'Unable to download a file: response has status 403'],
    [
      'Android',
      'Call has been rejected.\n→ Caused by: Unable to download: response has status: 403',
    ],
  ])('reads the status from the error of %s', async (platform, message) => {
    download.mockRejectedValue(new Error(message));

    await expect(downloadToFile(file, REQUEST)).rejects.toMatchObject({ status: 403 });
  });

  it('rejects with network_unavailable after the timeout', async () => {
    download.mockImplementation(rejectOnAbort);

    await expect(downloadToFile(file, REQUEST)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });
});
