import type { ErrorCode, ErrorDetails } from "./generated";

/** The server refused a request. */
export class ApiError extends Error {
  readonly details: ErrorDetails;

  constructor(details: ErrorDetails) {
    super(`API error ${details.status} ${details.code}: ${details.detail}`);
    this.name = "ApiError";
    this.details = details;
  }
}

/** The server's response did not arrive: no network, a timeout, or a reply from a proxy or captive portal. */
export class ConnectionError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ConnectionError";
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.details.code === code;
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.details.status === 401;
}

/** True when repeating the request can never succeed. */
export function isFinalError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.details.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.details.status)
  );
}
