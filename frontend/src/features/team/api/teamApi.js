/** @import { components } from '@/services/api/schema' */
/** @typedef {components['schemas']} Schemas */

/** @returns {Promise<Schemas['Provider']>} */
export function getProvider(api) {
  return api.request({ url: '/provider' });
}

/**
 * @param {Schemas['ProviderDetails']} details
 * @returns {Promise<Schemas['Provider']>}
 */
export function createProvider(api, details) {
  return api.request({ method: 'post', url: '/provider', data: details });
}

/**
 * @param {Schemas['ProviderDetails']} details
 * @returns {Promise<Schemas['Provider']>}
 */
export function updateProvider(api, details) {
  return api.request({ method: 'put', url: '/provider', data: details });
}

/** @returns {Promise<Schemas['Dashboard']>} */
export function getDashboard(api, { fromDate, toDate }) {
  return api.request({ url: '/provider/dashboard', params: { fromDate, toDate } });
}

/**
 * For an `email` that is already invited, it sends the invitation again.
 *
 * @param {Schemas['WorkerInvitation']['email']} email
 * @returns {Promise<Schemas['SentInvitation']>}
 */
export function sendInvitation(api, email) {
  return api.request({ method: 'post', url: '/provider/invitations', data: { email } });
}

export function cancelInvitation(api, invitationId) {
  return api.request({ method: 'delete', url: `/provider/invitations/${invitationId}` });
}

export function removeWorker(api, workerId) {
  return api.request({ method: 'delete', url: `/provider/workers/${workerId}` });
}

export function acceptInvitation(api, invitationId) {
  return api.request({ method: 'post', url: `/invitations/${invitationId}/accept` });
}

export function declineInvitation(api, invitationId) {
  return api.request({ method: 'post', url: `/invitations/${invitationId}/decline` });
}

export function leaveProvider(api) {
  return api.request({ method: 'post', url: '/provider/leave' });
}
