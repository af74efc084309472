/** @import { components } from '../api/schema' */
/** @typedef {components['schemas']} Schemas */

import { isJsonObject, isList } from '../api/apiErrors';
import { readAllPages } from '../api/readAllPages';

import { isDisplayableIncident } from '@/domain/incidentRecord';

// The id is not compared: a row whose id was altered must be reported as a mismatch.
function isIncident(body) {
  return isJsonObject(body) && typeof body.contentHash === 'string';
}

function omitDamagedItems(page) {
  return { ...page, items: page.items.filter(isDisplayableIncident) };
}

/**
 * @param {Schemas['IncidentUpload']} incident
 * @returns {Promise<Schemas['Incident']>}
 */
export function putIncident(api, incident) {
  const url = `/incidents/${incident.id}`;
  return api.request({ method: 'put', url, data: incident, isExpected: isIncident });
}

/** @returns {Promise<Schemas['Incident']>} */
export function getIncident(api, id) {
  return api.request({ url: `/incidents/${id}`, isExpected: isIncident });
}

/** @returns {Promise<Schemas['IncidentChangePage']>} */
export async function listIncidentChanges(api, cursor) {
  const params = { since: cursor };
  return omitDamagedItems(await api.request({ url: '/incidents', params, isExpected: isList }));
}

/**
 * @param {Schemas['IncidentSearch']} search
 * @returns {Promise<Schemas['IncidentPage']>} Latest received first.
 */
export async function searchIncidents(api, search) {
  const url = '/incidents/search';
  return omitDamagedItems(
    await api.request({ method: 'post', url, data: search, isExpected: isList }),
  );
}

/** @returns {Promise<Schemas['Incident'][]>} */
export function searchAllIncidents(api, search) {
  return readAllPages((paging) => searchIncidents(api, { ...search, ...paging }));
}
