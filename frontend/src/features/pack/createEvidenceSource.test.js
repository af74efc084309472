import { createEvidenceSource } from './createEvidenceSource';

import { VERIFIED } from '@/domain/verification';
import { createAppError } from '@/services/errors';
import { buildFinalisedSession, buildPhoto } from '@test/factories';

const session = buildFinalisedSession();
const heldPhoto = buildPhoto();

function createSourceWithFailingDownloads(code) {
  const hasFile = async (storageKey) => storageKey === heldPhoto.storageKey;
  const ensureFile = jest.fn(async (sessionId, storageKey) => {
    if (await hasFile(storageKey)) return 'photo.jpg';
    throw createAppError(code, 'The download failed.');
  });
  const imageProcessor = { createThumbnail: async (uri) => `thumbnail of ${uri}` };
  const verifier = { verifyLocalCopy: async () => VERIFIED };
  const source = createEvidenceSource({ files: { hasFile, ensureFile }, verifier }, imageProcessor);
  const loadThumbnail = (photo) => source.loadThumbnail(session, photo, 440);
  return { ensureFile, loadThumbnail, verifySession: source.verifySession };
}

describe('createEvidenceSource', () => {
  it.each(['file_missing', 'network_unavailable'])('gives no thumbnail on %s', async (code) => {
    const { loadThumbnail } = createSourceWithFailingDownloads(code);

    expect(await loadThumbnail(buildPhoto())).toBeNull();
  });

  it.each([
    ['hash_mismatch', 'mismatch'],
    ['network_unavailable', 'verified'],
  ])('after a download fails with %s, the session has the status %s', async (code, status) => {
    const { loadThumbnail, verifySession } = createSourceWithFailingDownloads(code);

    await loadThumbnail(buildPhoto());

    expect(await verifySession(session)).toMatchObject({ status });
  });

  it('stops downloading once the server is unreachable', async () => {
    const { loadThumbnail, ensureFile } = createSourceWithFailingDownloads('network_unavailable');

    await loadThumbnail(buildPhoto());
    await loadThumbnail(buildPhoto());

    expect(ensureFile).toHaveBeenCalledTimes(1);
  });

  it('still reads photos from the device once the server is unreachable', async () => {
    const { loadThumbnail } = createSourceWithFailingDownloads('network_unavailable');

    await loadThumbnail(buildPhoto());

    expect(await loadThumbnail(heldPhoto)).toBe('thumbnail of photo.jpg');
  });

  it('rejects when access to the session was revoked', async () => {
    const { loadThumbnail } = createSourceWithFailingDownloads('forbidden');

    await expect(loadThumbnail(buildPhoto())).rejects.toMatchObject({ code: 'forbidden' });
  });
});
