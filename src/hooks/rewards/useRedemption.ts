import { generatedApi, useGetRedemptionQuery } from '../../api/generated/endpoints';
import type { ReceivedRedemption } from '../../utils/redemptions';
import { useOpenRedemptions } from './useOpenRedemptions';

/** Covers a lost socket message, and corrects the countdown if the device's clock is changed. */
const POLLING_INTERVAL_MS = 4000;

interface RedemptionState {
  redemption: ReceivedRedemption | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Falls back to the code stored on the device until the server has answered. */
export function useRedemption(redemptionId: string): RedemptionState {
  const storedRedemption = useOpenRedemptions().find(({ id }) => id === redemptionId);
  const { currentData, fulfilledTimeStamp } = generatedApi.endpoints.getRedemption.useQueryState({
    redemptionId,
  });
  const redemption =
    currentData && fulfilledTimeStamp
      ? { ...currentData, receivedAt: fulfilledTimeStamp }
      : storedRedemption;
  const { error, refetch } = useGetRedemptionQuery(
    { redemptionId },
    {
      pollingInterval: redemption?.status === 'issued' ? POLLING_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );
  return { redemption, error, refetch };
}
