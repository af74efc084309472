import { computeSha256 } from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { respondWithError } from '@test/fakes/fakeResponses';
import { createDevice } from '@test/syncScenarios';

const GET_FILE = 'GET /sessions/:id/files/:storageKey';
const bytes = createJpegBytes();
const storageKey = computeSha256(bytes);

it('downloads a file once for simultaneous and later requests', async () => {
  const { files, server } = await createDevice();
  server.database.files.set(storageKey, bytes);

  await Promise.all([files.ensureFile('id', storageKey), files.ensureFile('id', storageKey)]);
  await files.ensureFile('id', storageKey);

  expect(server.listRequests(GET_FILE)).toHaveLength(1);
});

it('downloads again after a failure', async () => {
  const { files, server } = await createDevice();
  await Promise.allSettled([files.ensureFile('id', storageKey)]);
  server.database.files.set(storageKey, bytes);

  await files.ensureFile('id', storageKey);

  expect(await files.readBytes(storageKey)).toEqual(bytes);
});

it.each([
  ['forbidden', respondWithError(403, 'forbidden')],
  ['file_missing', respondWithError(404, 'not_found')],
  ['server_unavailable', { status: 503 }],
  ['hash_mismatch', { body: createJpegBytes() }],
])('rejects a download with %s', async (code, response) => {
  const { files, server } = await createDevice();
  server.stubRoute(GET_FILE, response);

  await expect(files.ensureFile('id', storageKey)).rejects.toMatchObject({ code });
});

it.each([
  ['unsupported_file_type', respondWithError(415, 'unsupported_file_type')],
  ['network_unavailable', { body: '<html>Sign in to Wi-Fi</html>' }],
])('rejects with %s an upload that the native call resolved', async (code, response) => {
  const { files, server } = await createDevice({ files: [bytes] });
  server.stubRoute('PUT /files/:storageKey', response);

  await expect(files.sendFile(storageKey)).rejects.toMatchObject({ code });
});
