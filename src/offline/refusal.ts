import { isApiError, isConnectionError } from '../api/apiError';

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** A 401 ends the session, which pauses the queue until its account signs in again. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns the code of an error that a retry cannot fix, and null for any other error. */
export function getRefusalCode(error: unknown): string | null {
  if (!isApiError(error)) return null;
  const { code, status } = error;
  if (code === 'photo_missing') return code;
  // A reverse proxy sends this status without an API error body.
  if (status === PAYLOAD_TOO_LARGE_STATUS) return 'payload_too_large';
  if (status === null || isConnectionError(error)) return null;
  return status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status) ? code : null;
}
