import { useState } from 'react';

import { getErrorCode } from '../../api/apiError';
import { cacheEvent } from '../../api/cacheEvent';
import { getErrorMessage } from '../../api/errorMessages';
import {
  type CodeCheckIn,
  type EventSummary,
  type GpsCheckIn,
  useCheckInToEventMutation,
} from '../../api/generated/endpoints';
import { usePlatform } from '../../context/PlatformContext';
import { useAppDispatch } from '../../store/hooks';
import { getDistanceMeters } from '../../utils/distance';
import { formatDistance } from '../../utils/formatDistance';
import { useCurrentUser } from '../useCurrentUser';
import { isPermissionDenied, usePermission } from '../usePermission';

const FIX_TIMEOUT_MS = 10_000;
const NO_FIX_MESSAGE = "We can't find your location. Try again, or ask an organizer for the code.";
const NO_PERMISSION_MESSAGE = 'Location access is off. Ask an organizer for the code.';

type CheckInProof = GpsCheckIn | CodeCheckIn;
type CheckInMethod = CheckInProof['method'];

export type GpsRestriction = 'sharing_off' | 'permission_denied';

interface CheckIn {
  gpsRestriction: GpsRestriction | null;
  pendingMethod: CheckInMethod | null;
  failure: { method: CheckInMethod; message: string } | null;
  checkInByGps: () => Promise<void>;
  checkInByCode: (code: string) => Promise<void>;
  clearFailure: () => void;
}

function describeRefusal(error: unknown, event: EventSummary, proof: CheckInProof): string {
  if (proof.method === 'gps' && getErrorCode(error) === 'check_in_too_far') {
    const distance = formatDistance(getDistanceMeters(proof, event));
    return `You're ${distance} from the meeting point. Get closer, or ask an organizer for the code.`;
  }
  return getErrorMessage(error);
}

export function useCheckIn(event: EventSummary, onCheckedIn: () => void): CheckIn {
  const dispatch = useAppDispatch();
  const { location } = usePlatform();
  const { locationShare } = useCurrentUser();
  const permission = usePermission('location');
  const [checkInToEvent] = useCheckInToEventMutation();
  const [pendingMethod, setPendingMethod] = useState<CheckInMethod | null>(null);
  const [failure, setFailure] = useState<CheckIn['failure']>(null);

  /** Resolves with the reason for a refusal, or with null. */
  async function sendProof(proof: CheckInProof): Promise<string | null> {
    const { data, error } = await checkInToEvent({ eventId: event.id, proof });
    if (!data) return describeRefusal(error, event, proof);
    dispatch(cacheEvent(data));
    onCheckedIn();
    return null;
  }

  async function sendPosition(): Promise<string | null> {
    const status =
      permission.status === 'granted' ? 'granted' : await permission.requestPermission();
    if (status !== 'granted') return NO_PERMISSION_MESSAGE;
    const fix = await location.getCurrentFix(FIX_TIMEOUT_MS).catch(() => null);
    if (!fix) return NO_FIX_MESSAGE;
    return sendProof({ method: 'gps', lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM });
  }

  async function runAttempt(
    method: CheckInMethod,
    sendRequest: () => Promise<string | null>,
  ): Promise<void> {
    setPendingMethod(method);
    setFailure(null);
    const message = await sendRequest().catch(getErrorMessage);
    setFailure(message === null ? null : { method, message });
    setPendingMethod(null);
  }

  function getGpsRestriction(): GpsRestriction | null {
    if (locationShare === 'off') return 'sharing_off';
    return isPermissionDenied(permission.status) ? 'permission_denied' : null;
  }

  return {
    gpsRestriction: getGpsRestriction(),
    pendingMethod,
    failure,
    checkInByGps: () => runAttempt('gps', sendPosition),
    checkInByCode: (code) => runAttempt('code', () => sendProof({ method: 'code', code })),
    clearFailure: () => setFailure(null),
  };
}
