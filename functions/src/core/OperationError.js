/**
 * An expected refusal. The client receives `code` and `details`, and translates `errors.<code>`.
 * `message` is for the log only.
 */
export class OperationError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'OperationError';
    this.code = code;
    this.details = details;
  }
}
