import { createAppError } from '../errors';

export function isJsonObject(body) {
  return typeof body === 'object' && body !== null && !Array.isArray(body);
}

export function isList(body) {
  return isJsonObject(body) && Array.isArray(body.items);
}

export function throwNetworkError(cause) {
  // The cause's own properties hold the request, with its token and body, so only its code is kept.
  throw createAppError('network_unavailable', `The request got no response (${cause.code}).`);
}

/** For a response that did not come from the API, such as a captive portal's sign-in page. */
export function createUnexpectedResponseError(status) {
  return createAppError('network_unavailable', `The HTTP ${status} response is not the API's.`);
}

/** Only an error that the API itself sent, or a proxy's 413, 429 or 5xx, has a `status`. */
export function createResponseError({ status, body, headers = {} }) {
  const message = `The API responded with HTTP ${status}.`;
  const hasErrorBody = isJsonObject(body) && typeof body.code === 'string';

  if (status === 429) {
    const retryAfterSeconds = Number(headers['retry-after'] ?? headers['Retry-After']) || undefined;
    return createAppError('rate_limited', message, { status, retryAfterSeconds });
  }
  if (hasErrorBody && status !== 500) {
    return createAppError(body.code, message, { status, details: body.details });
  }
  if (status >= 500) return createAppError('server_unavailable', message, { status });
  if (status === 413) return createAppError('file_too_large', message, { status });
  return createUnexpectedResponseError(status);
}

export function isForbidden(error) {
  return error?.code === 'forbidden';
}

/** Whether the server refused the request's content, so that an unchanged retry cannot succeed. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
