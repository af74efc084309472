import { toPrintableSession } from './toPrintableSession';

/** Counts the photos of `sessions` that the account's `files` do not hold. */
export async function countAbsentPhotos(sessions, files) {
  let absentCount = 0;
  for (const { storageKey } of sessions.flatMap((session) => toPrintableSession(session).photos)) {
    if (!(await files.hasFile(storageKey))) absentCount += 1;
  }
  return absentCount;
}
