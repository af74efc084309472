import { isJsonObject } from '../api/apiErrors';

function isDeletion(body) {
  return isJsonObject(body) && typeof body.status === 'string';
}

/** Resolves with `{status: 'pending', purgeAt}`. */
export function postDeletion(api) {
  return api.request({ method: 'post', url: '/me/deletion', isExpected: isDeletion });
}

/** Resolves with the user. */
export function cancelDeletion(api) {
  const isExpected = (body) => isJsonObject(body) && typeof body.id === 'string';
  return api.request({ method: 'delete', url: '/me/deletion', isExpected });
}

/** Resolves with `{status: none|pending|purged, purgeAt?}`, and needs no token. */
export function getDeletion(api, userId) {
  const url = `/account-deletions/${userId}`;
  return api.request({ url, isExpected: isDeletion, isPublic: true });
}
