import { listAmendments, serialiseAmendment } from '@/domain/amendments';
import { serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { listStorageKeys } from '@/domain/sessionFiles';

/** Returns `null` when tampering has left the session in a shape that has no canonical form. */
function listHashChecks(session) {
  const { contentHash, signature } = session;
  try {
    return [
      ['content_hash', serialiseEvidenceRecord(session), contentHash],
      ...(signature ? [['signature_drawing', String(signature.svgPath), signature.sha256]] : []),
      ...listAmendments(session).map((amendment) => [
        'amendments',
        serialiseAmendment(amendment, contentHash),
        amendment.hash,
      ]),
    ];
  } catch {
    return null;
  }
}

/** Recomputes the hashes of the evidence record, the signature's drawing and the amendments. */
export async function findContentProblems(session, crypto) {
  const hashChecks = listHashChecks(session);
  if (!hashChecks || session.status !== 'finalised') return ['content_hash'];
  const problems = [];
  for (const [problem, text, expectedHash] of hashChecks) {
    if ((await crypto.hashText(text)) !== expectedHash) problems.push(problem);
  }
  return problems;
}

/** Checks the files that the device holds, one at a time to bound memory. */
export async function hasAlteredFile(session, files) {
  for (const storageKey of listStorageKeys(session)) {
    const isHeld = await files.hasFile(storageKey);
    if (isHeld && (await files.hashFile(storageKey)) !== storageKey) return true;
  }
  return false;
}
