/** @import { components } from '@/services/api/schema' */
/** @typedef {components['schemas']} Schemas */

import { isList } from '@/services/api/apiErrors';

/** @returns {Promise<Schemas['Share'][]>} */
export async function listShares(api, clientId) {
  return (await api.request({ url: `/clients/${clientId}/shares`, isExpected: isList })).items;
}

/**
 * Emails the invitation again to a pending or revoked address, and changes an active one's role.
 *
 * @param {Schemas['ShareInvitation']} invitation
 * @returns {Promise<Schemas['Share']>}
 */
export function inviteViewer(api, clientId, { viewerEmail, role }) {
  const data = { viewerEmail, role };
  return api.request({ method: 'post', url: `/clients/${clientId}/shares`, data });
}

export function revokeShare(api, { id, clientId }) {
  return api.request({ method: 'delete', url: `/clients/${clientId}/shares/${id}` });
}
