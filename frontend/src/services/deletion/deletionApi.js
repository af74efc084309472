/** @import { components } from '../api/schema' */
/** @typedef {components['schemas']} Schemas */

import { isJsonObject } from '../api/apiErrors';

function isDeletion(body) {
  return isJsonObject(body) && typeof body.status === 'string';
}

/** @returns {Promise<Schemas['AccountDeletion']>} */
export function postDeletion(api) {
  return api.request({ method: 'post', url: '/me/deletion', isExpected: isDeletion });
}

/** @returns {Promise<Schemas['User']>} */
export function cancelDeletion(api) {
  const isExpected = (body) => isJsonObject(body) && typeof body.id === 'string';
  return api.request({ method: 'delete', url: '/me/deletion', isExpected });
}

/** @returns {Promise<Schemas['AccountDeletion']>} Needs no token. */
export function getDeletion(api, userId) {
  const url = `/account-deletions/${userId}`;
  return api.request({ url, isExpected: isDeletion, isPublic: true });
}
