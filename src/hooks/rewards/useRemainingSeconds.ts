import { getRemainingSeconds, type ReceivedRedemption } from '../../utils/redemptions';
import { useNow } from '../useNow';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const TICK_INTERVAL_MS = 250;

export function useRemainingSeconds(redemption: ReceivedRedemption): number {
  return getRemainingSeconds(redemption, useNow(TICK_INTERVAL_MS));
}
