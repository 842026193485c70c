import { useEffect } from 'react';

import { generatedApi } from '../api/generated/endpoints';
import { usePlatform } from '../context/PlatformContext';
import { useActiveCampaign } from '../hooks/useActiveCampaign';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectToken } from '../store/sessionSlice';
import { liveMessages } from './liveMessages';
import { openLiveSocket } from './openLiveSocket';

/** Holds the app's one socket while it is online and in the foreground. */
export function useLiveSocket(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = usePlatform();
  const token = useAppSelector(selectToken);
  const campaignId = useActiveCampaign().id;
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!token || !isOnline || !isAppActive) return;
    return openLiveSocket({
      apiUrl,
      subscription: { token, campaignId },
      onMessage: liveMessages.emitValue,
      // If the token was revoked, refetching the account gets the 401 that signs out.
      onRefusal: () => dispatch(generatedApi.util.invalidateTags(['account'])),
    });
  }, [apiUrl, token, campaignId, isOnline, isAppActive, dispatch]);
}
