import { buildMismatch } from '@/domain/verification';

/**
 * @typedef {object} EvidenceSource
 * @property {(session: object, photo: object, maxSidePx: number) => Promise<string | null>} loadThumbnail
 *   Resolves to a JPEG data URI, or to `null` for a photo that the pack shows as a placeholder.
 * @property {(session: object) => Promise<{status: string}>} verifySession
 *   Call it after loading the session's thumbnails.
 */

/**
 * Reads evidence from this device, and downloads the photos that it lacks into the account's file
 * store. Create one for each export.
 *
 * @returns {EvidenceSource}
 */
export function createEvidenceSource({ files, verifier }, imageProcessor) {
  // After one download gets no response, the others would each wait for the same timeout.
  let isServerReachable = true;
  // The file store discards an altered download, so the verifier never sees it.
  const alteredSessionIds = new Set();

  async function loadThumbnail(session, { storageKey }, maxSidePx) {
    if (!isServerReachable && !(await files.hasFile(storageKey))) return null;
    try {
      const uri = await files.ensureFile(session.id, storageKey);
      return await imageProcessor.createThumbnail(uri, maxSidePx);
    } catch (error) {
      if (error.code === 'forbidden') throw error;
      if (error.code === 'network_unavailable') isServerReachable = false;
      if (error.code === 'hash_mismatch') alteredSessionIds.add(session.id);
      return null;
    }
  }

  async function verifySession(session) {
    if (alteredSessionIds.has(session.id)) return buildMismatch('server', ['file_altered']);
    return verifier.verifyLocalCopy(session);
  }

  return { loadThumbnail, verifySession };
}
