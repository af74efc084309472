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
    if (!stored || stored.updatedAt < body.updatedAt) {
      database.clients.set(body.id, { ...body, ownerId: stored?.ownerId ?? user.id });
    }
    return respondWith(database.clients.get(body.id));
  }

  function deleteClient({ params: { id } }) {
    const hasSessions = [...database.sessions.values()].some(({ clientId }) => clientId === id);
    if (hasSessions) database.clients.set(id, { ...database.clients.get(id), archived: true });
    else database.clients.delete(id);
    return NO_CONTENT;
  }

  return {
    'POST /auth/request-code': () => NO_CONTENT,
    'POST /auth/verify': verifyCode,
    'POST /auth/sign-out': signOut,
    'GET /me': ({ user }) => respondWith(user),
    'PATCH /me': patchProfile,
    'GET /clients': listClients,
    'PUT /clients/:id': putClient,
    'DELETE /clients/:id': deleteClient,
  };
}
