import { compareNewestFirst } from './dayIndex';

import { applyAmendments } from '@/domain/amendments';

/** The client's latest delivered visit, finalised or only ended, with amended values; or null. */
export async function findPreviousVisit(sessionStore, clientId) {
  const latestSummary = (await sessionStore.getLatestByClientId())[clientId];
  const sessions = (await sessionStore.listOpenSessions()).filter(
    (session) => session.clientId === clientId && session.status === 'ended',
  );
  if (latestSummary) sessions.push(await sessionStore.getSession(latestSummary.id));

  const visits = sessions
    .map(applyAmendments)
    .filter(({ isVoided, noShow }) => !isVoided && !noShow);
  return visits.sort(compareNewestFirst)[0] ?? null;
}
