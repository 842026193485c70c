import { useIsFocused } from '@react-navigation/native';

import { getErrorCode } from '../../api/apiError';
import { type EventRead, useGetEventQuery } from '../../api/generated/endpoints';

const DEFAULT_POLLING_INTERVAL_MS = 30_000;
/** For the organizer's screens, on which check-ins appear as they happen. */
export const LIVE_POLLING_INTERVAL_MS = 4000;

export interface EventQuery {
  /** Undefined while loading, and once the server has refused access. */
  event: EventRead | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Loads an event and polls it while its screen is visible. */
export function useEvent(
  eventId: string,
  pollingIntervalMs = DEFAULT_POLLING_INTERVAL_MS,
): EventQuery {
  const isFocused = useIsFocused();
  const { currentData, error, refetch } = useGetEventQuery(
    { eventId },
    { pollingInterval: isFocused ? pollingIntervalMs : 0, skipPollingIfUnfocused: true },
  );
  const errorCode = getErrorCode(error);
  const isRefused = errorCode === 'not_found' || errorCode === 'membership_required';
  return { event: isRefused ? undefined : currentData, error, refetch };
}
