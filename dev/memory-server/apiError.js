/** A refusal, rendered as the API's `{code, message, details}`. */
export class ApiError extends Error {
  constructor(status, code, { message = code, details, headers = {} } = {}) {
    super(message);
    Object.assign(this, { status, code, details, headers });
  }
}

/** Returns `value` as the yup `schema` casts it, or refuses the request. */
export function parseInput(schema, value) {
  try {
    return schema.required().validateSync(value);
  } catch (error) {
    throw new ApiError(422, 'invalid_request', { message: error.message });
  }
}

/** Express's error handler. Its body parsers throw errors that have a `status` and no `code`. */
export function renderError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status = 500, message, details, headers } = error;
  const code = error.code ?? (status < 500 ? 'invalid_request' : 'internal_server_error');
  response
    .status(status)
    .set(headers ?? {})
    .json({ code, message, details });
}
