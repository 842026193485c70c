/** Keeps the account's unused codes on the device, so that they survive a restart while offline. */
import { generatedApi, type RedemptionRead } from '../api/generated/endpoints';
import { selectStoredText, storedValueChanged } from '../store/storedValuesSlice';
import type { AppThunk, StartAppListening } from '../store/types';
import { type ReceivedRedemption, receivedRedemptionSchema } from '../utils/redemptions';
import { deserializeValue, serializeValue, type StoredValueDefinition } from './storedValue';

export const OPEN_REDEMPTIONS: StoredValueDefinition<ReceivedRedemption[]> = {
  key: 'openRedemptions',
  version: 1,
  schema: receivedRedemptionSchema.array(),
};

function storeRedemptions(
  redemptions: RedemptionRead[],
  shouldKeepStored: (storedRedemption: RedemptionRead) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    const { key } = OPEN_REDEMPTIONS;
    const storedText = selectStoredText(getState(), key);
    const openRedemptions = [
      ...(deserializeValue(OPEN_REDEMPTIONS, storedText) ?? []).filter(shouldKeepStored),
      ...redemptions.map((redemption) => ({ ...redemption, receivedAt: Date.now() })),
    ]
      .filter(({ status }) => status === 'issued')
      .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt));
    const text =
      openRedemptions.length > 0 ? serializeValue(OPEN_REDEMPTIONS, openRedemptions) : null;
    if (text !== storedText) dispatch(storedValueChanged({ key, text }));
  };
}

function storeRedemption(redemption: RedemptionRead): AppThunk {
  return storeRedemptions([redemption], ({ id }) => id !== redemption.id);
}

export function persistOpenRedemptions(startListening: StartAppListening): void {
  const { createRedemption, getRedemption, getRewardsAccount } = generatedApi.endpoints;

  startListening({
    matcher: getRewardsAccount.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      dispatch(storeRedemptions(payload.openRedemptions, () => false)),
  });
  startListening({
    matcher: createRedemption.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(storeRedemption(payload)),
  });
  startListening({
    matcher: getRedemption.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(storeRedemption(payload)),
  });
}
