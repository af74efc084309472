/** A refusal by a business rule. Screens translate its snake_case `code`. */
export class DomainError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
