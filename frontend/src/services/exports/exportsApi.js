/** @import { components } from '../api/schema' */
/** @typedef {components['schemas']['ExportJob']} ExportJob */
/** @typedef {Omit<components['schemas']['ExportRequest'], 'kind' | 'createdAt' | 'sessionCount'>} ExportFilter */

import { isList } from '../api/apiErrors';
import { sendDownload } from '../api/sendDownload';

import { pickPresentFields } from '@/domain/objects';

const FILTER_FIELDS = [
  'scope',
  'fromDate',
  'toDate',
  'clientIds',
  'workerIds',
  'sessionIds',
  'fundingType',
  'includesIncidents',
];

const DOWNLOAD_ERROR_CODES = {
  404: 'not_found',
  409: 'export_not_ready',
  410: 'export_expired',
};

/** @returns {ExportFilter} The filter fields of an ExportJob, or of any object that has them. */
export function pickExportFilter(fields) {
  return pickPresentFields(fields, FILTER_FIELDS);
}

function serialiseSelection(filter) {
  const { scope = 'own', fromDate, toDate, fundingType, clientIds, workerIds, sessionIds } = filter;
  const idLists = [clientIds, workerIds, sessionIds].map((ids = []) => [...ids].sort());
  return JSON.stringify([scope, fromDate, toDate, fundingType, idLists]);
}

/** Without a choice, the server includes incidents only in an archive of all the account's data. */
export function hasIncidents(job) {
  const isAccountArchive = job.kind !== 'pdf' && serialiseSelection(job) === serialiseSelection({});
  return job.includesIncidents ?? isAccountArchive;
}

export function isSameExportFilter(first, second) {
  const isSameSelection = serialiseSelection(first) === serialiseSelection(second);
  return isSameSelection && hasIncidents(first) === hasIncidents(second);
}

/** @returns {Promise<ExportJob[]>} The latest jobs, newest first. */
export async function listExportJobs(api) {
  return (await api.request({ url: '/exports', isExpected: isList })).items;
}

/** @returns {Promise<ExportJob>} Records a `pdf` job or queues an `archive` job. Idempotent. */
export function putExportJob(api, job) {
  const { id, kind, createdAt, sessionCount } = job;
  const data = { ...pickExportFilter(job), kind, createdAt, sessionCount };
  return api.request({ method: 'put', url: `/exports/${id}`, data });
}

/** @returns {Promise<ExportJob>} A job that has already finished is returned unchanged. */
export function cancelExportJob(api, jobId) {
  return api.request({ method: 'post', url: `/exports/${jobId}/cancel` });
}

/** Downloads the archive of a ready `job` to a file, and opens the share sheet for it. */
export function shareArchive({ api, sharing }, job, { signal, onProgress }) {
  const file = { fileName: job.fileName, mimeType: 'application/zip', sizeBytes: job.sizeBytes };
  const download = (target) => sharing.shareDownload(file, { ...target, signal, onProgress });
  return sendDownload(api, download, { url: job.fileUri, errorCodes: DOWNLOAD_ERROR_CODES });
}
