/** Creates an Error whose snake_case `code` the screens map to their own wording. */
export function createAppError(code, message, properties = {}) {
  return Object.assign(new Error(message), { code }, properties);
}
