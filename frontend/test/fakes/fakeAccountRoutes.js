import { randomUUID } from 'node:crypto';

import { buildUser } from '../factories';

import { NO_CONTENT, respondWith, respondWithError, respondWithList } from './fakeResponses';

import { omitAbsentFields } from '@/domain/objects';

export const SIGN_IN_CODE = '123456';

export function issueToken(database, user) {
  const token = randomUUID();
  database.users.set(user.id, user);
  database.userIdByToken.set(token, user.id);
  return token;
}

export const PURGE_AT = '2027-01-25T02:00:00.000Z';

function revokeTokens(database, userId, keptToken) {
  for (const [token, tokenUserId] of database.userIdByToken) {
    if (tokenUserId === userId && token !== keptToken) database.userIdByToken.delete(token);
  }
}

export function scheduleDeletion(database, userId) {
  database.users.set(userId, { ...database.users.get(userId), purgeAt: PURGE_AT });
  revokeTokens(database, userId);
}

export function purgeAccount(database, userId) {
  database.users.delete(userId);
  database.purgedUserIds.add(userId);
}

export function createAccountRoutes(database) {
  function verifyCode({ body: { email, code } }) {
    if (code !== SIGN_IN_CODE) return respondWithError(401, 'invalid_code');
    const emptyProfile = { name: undefined, sector: undefined, role: undefined };
    const user =
      [...database.users.values()].find((existing) => existing.email === email) ??
      buildUser({ id: randomUUID(), email, plan: 'free', ...emptyProfile });
    return respondWith({ token: issueToken(database, user), user });
  }

  function signOut({ token }) {
    database.userIdByToken.delete(token);
    return NO_CONTENT;
  }

  function signOutOthers({ user, token }) {
    revokeTokens(database, user.id, token);
    return NO_CONTENT;
  }

  function getDeletion({ params: { id } }) {
    const purgeAt = database.users.get(id)?.purgeAt;
    if (purgeAt) return respondWith({ status: 'pending', purgeAt });
    return respondWith({ status: database.purgedUserIds.has(id) ? 'purged' : 'none' });
  }

  function requestDeletion({ user }) {
    scheduleDeletion(database, user.id);
    return getDeletion({ params: user });
  }

  function patchProfile({ user, body }) {
    database.users.set(user.id, omitAbsentFields({ ...user, ...body }));
    return respondWith(database.users.get(user.id));
  }

  function listClients({ user }) {
    const isVisible = ({ ownerId, providerId }) =>
      ownerId === user.id || (providerId && providerId === user.providerId);
    return respondWithList([...database.clients.values()].filter(isVisible));
  }

  function putClient({ user, body }) {
    const stored = database.clients.get(body.id);
    const deletedAt = database.deletedAtByClientId.get(body.id);
    if (!stored && body.updatedAt <= deletedAt) {
      return respondWithError(410, 'client_deleted', { deletedAt });
    }
    if (!stored || stored.updatedAt < body.updatedAt) {
      database.clients.set(body.id, { ...body, ownerId: stored?.ownerId ?? user.id });
    }
    return respondWith(database.clients.get(body.id));
  }

  function deleteClient({ params: { id }, query }) {
    const hasSessions = [...database.sessions.values()].some(({ clientId }) => clientId === id);
    if (hasSessions) database.clients.set(id, { ...database.clients.get(id), archived: true });
    else database.clients.delete(id);
    database.deletedAtByClientId.set(id, query.updatedAt);
    return NO_CONTENT;
  }

  return {
    'POST /auth/request-code': () => NO_CONTENT,
    'POST /auth/verify': verifyCode,
    'POST /auth/renew': ({ user }) => respondWith({ token: issueToken(database, user) }),
    'POST /auth/sign-out': signOut,
    'POST /auth/sign-out-others': signOutOthers,
    'POST /me/deletion': requestDeletion,
    'DELETE /me/deletion': ({ user }) => patchProfile({ user, body: { purgeAt: null } }),
    'GET /account-deletions/:id': getDeletion,
    'GET /me': ({ user }) => respondWith(user),
    'PATCH /me': patchProfile,
    'GET /clients': listClients,
    'PUT /clients/:id': putClient,
    'DELETE /clients/:id': deleteClient,
  };
}
