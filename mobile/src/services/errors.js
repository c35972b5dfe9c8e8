/** An error that the UI shows as the translation of `errors.<code>`, with `details` as values. */
export class AppError extends Error {
  constructor(code, details = {}) {
    super(`request failed with code=${code}`);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

const CODE_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'WRONG_PASSWORD',
  'auth/network-request-failed': 'SERVER_UNAVAILABLE',
  'auth/too-many-requests': 'TOO_MANY_SIGN_IN_ATTEMPTS',
  'auth/user-disabled': 'ACCOUNT_SUSPENDED',
  'auth/user-not-found': 'WRONG_PASSWORD',
  'auth/wrong-password': 'WRONG_PASSWORD',
  'functions/deadline-exceeded': 'TIMEOUT',
  // The SDK reports a failed connection as `internal`.
  'functions/internal': 'SERVER_UNAVAILABLE',
  'functions/resource-exhausted': 'SERVER_UNAVAILABLE',
  'functions/unauthenticated': 'SIGN_IN_REQUIRED',
  'functions/unavailable': 'SERVER_UNAVAILABLE',
  'permission-denied': 'FORBIDDEN',
  unavailable: 'SERVER_UNAVAILABLE',
};

const RETRYABLE_CODES = ['OFFLINE', 'SERVER_UNAVAILABLE', 'TIMEOUT'];

/** Returns the catalog code of any error: an AppError, a callable's refusal or an SDK error. */
export function getErrorCode(error) {
  return error.details?.code ?? CODE_BY_FIREBASE_CODE[error.code] ?? error.code ?? 'UNKNOWN';
}

export function isRetryableError(error) {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}
