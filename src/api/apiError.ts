import * as z from 'zod';

/** Failures that the app detects itself. In none of them did the API give a verdict. */
export type ClientErrorCode = 'network_error' | 'timeout' | 'invalid_response' | 'photo_missing';

/** `code` is any string, because a newer server can send codes that this release lacks. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

const apiErrorSchema = errorBodySchema.extend({
  /** Null when no response arrived. */
  status: z.number().nullable(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;

export function isApiError(error: unknown): error is ApiError {
  return apiErrorSchema.safeParse(error).success;
}

export function getErrorCode(error: unknown): string | null {
  return isApiError(error) ? error.code : null;
}

/** True when the API was not reached, or when a proxy or a captive portal answered instead. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network_error' || code === 'timeout' || code === 'invalid_response';
}
