import { createEvidenceSource } from './createEvidenceSource';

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
  const source = createEvidenceSource({ files: { hasFile, ensureFile } }, imageProcessor);
  return { ensureFile, loadThumbnail: (photo) => source.loadThumbnail(session, photo, 440) };
}

describe('createEvidenceSource', () => {
  it.each(['file_missing', 'network_unavailable'])('gives no thumbnail on %s', async (code) => {
    const { loadThumbnail } = createSourceWithFailingDownloads(code);

    expect(await loadThumbnail(buildPhoto())).toBeNull();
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
