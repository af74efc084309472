/** Creates an error with a snake_case `code`; `properties` may add `cause` or `status`. */
export function createPlatformError(code, message, properties) {
  return Object.assign(new Error(message), { code, ...properties });
}
