import { buildWorkerSnapshot } from './evidenceRecord';

export function isProviderAdmin(user) {
  return Boolean(user.provider?.isAdmin);
}

/** Whether `user` is in a team, or has the role that can set one up. */
export function canHaveTeam(user) {
  return Boolean(user.provider) || user.role === 'worker';
}

/** Any member edits a provider's client. A former member's device may still hold a stub of one. */
export function canEditClient(user, client) {
  return !client.providerId || client.providerId === user.providerId;
}

/** Whether `user` may archive, restore, delete and share `client`. */
export function canManageClient(user, client) {
  return !client.providerId || (canEditClient(user, client) && isProviderAdmin(user));
}

/** A pending invitation holds a seat. */
export function countUsedSeats({ workers, invitations }) {
  return workers.length + invitations.length;
}

export function getBusinessDetails(provider) {
  return { businessName: provider.name, abn: provider.abn };
}

/**
 * The worker snapshot of a session whose client belongs to `providerId`, or is private when that is
 * absent. A former member keeps the business details of `previousSnapshot`.
 */
export function buildSessionWorker(user, providerId, previousSnapshot) {
  const { name, provider } = user;
  if (!providerId) return buildWorkerSnapshot(user);
  if (providerId !== user.providerId) return { ...previousSnapshot, name };
  return buildWorkerSnapshot({ name, ...getBusinessDetails(provider) });
}
