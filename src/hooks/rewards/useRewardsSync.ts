import { useEffect, useEffectEvent } from 'react';

import { generatedApi, useGetRewardsAccountQuery } from '../../api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { useCurrentUser } from '../useCurrentUser';
import { useLiveMessages } from '../useLiveMessages';
import { useOpenRedemptions } from './useOpenRedemptions';

const POLLING_INTERVAL_MS = 10_000;

/** Keeps the open codes and the balance current for the whole session. */
export function useRewardsSync(): void {
  const dispatch = useAppDispatch();
  const { points } = useCurrentUser();
  const { data: account, fulfilledTimeStamp } = useGetRewardsAccountQuery(undefined, {
    pollingInterval: useOpenRedemptions().length > 0 ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  useLiveMessages(({ kind }) => {
    if (kind === 'redemption') dispatch(generatedApi.util.invalidateTags(['rewards', 'account']));
  });

  // The query refunds expired codes on the server, which outdates the balance of the cached user.
  const refetchOutdatedUser = useEffectEvent(() => {
    if (account?.balance !== points) dispatch(generatedApi.util.invalidateTags(['account']));
  });
  useEffect(() => {
    if (fulfilledTimeStamp) refetchOutdatedUser();
  }, [fulfilledTimeStamp]);
}
