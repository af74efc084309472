export function respondWith(body) {
  return { status: 200, body };
}

export function respondWithList(items) {
  return respondWith({ items, hasMore: false });
}

export function respondWithError(status, code, details) {
  return { status, body: { code, message: code, details } };
}

export const NO_CONTENT = Object.freeze({ status: 204, body: '' });
