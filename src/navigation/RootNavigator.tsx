import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { getErrorCode } from '../api/apiError';
import { useGetCampaignQuery, useGetMeQuery } from '../api/generated/endpoints';
import { ActiveCampaignContext } from '../context/ActiveCampaignContext';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { authScreens } from '../screens/auth/authScreens';
import { CampaignPickerScreen } from '../screens/campaigns/CampaignPickerScreen';
import { LoadUserScreen } from '../screens/startup/LoadUserScreen';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/sessionSlice';
import { MainNavigator } from './MainNavigator';
import { NavigationRoot } from './NavigationRoot';
import type { ScreenDefinitions } from './screenDefinition';
import { ScreenStack } from './ScreenStack';
import { useIncomingLink, type IncomingLink } from './useIncomingLink';

const onboardingScreens: ScreenDefinitions = {
  CampaignPicker: { component: CampaignPickerScreen },
};

function SignedInNavigator({ incomingLink }: { incomingLink: IncomingLink }): ReactElement {
  const { activeCampaignId } = useCurrentUser();
  // This subscription keeps the session's user current.
  useGetMeQuery(undefined, { selectFromResult: () => ({}) });
  const {
    currentData: campaign,
    error,
    isError,
    refetch,
  } = useGetCampaignQuery(activeCampaignId ? { campaignId: activeCampaignId } : skipToken);

  if (!activeCampaignId || getErrorCode(error) === 'not_found') {
    return (
      <NavigationRoot>
        <ScreenStack screens={onboardingScreens} />
      </NavigationRoot>
    );
  }
  if (!campaign) return <StartupScreen error={isError ? error : null} onRetry={refetch} />;
  return (
    <ActiveCampaignContext value={campaign}>
      {/* The key resets every screen, and so opens the map, when the campaign changes. */}
      <MainNavigator key={campaign.id} incomingLink={incomingLink} />
    </ActiveCampaignContext>
  );
}

/** Each stage has its own container, so no signed-in screen outlives its session. */
export function RootNavigator(): ReactElement {
  const status = useAppSelector(selectSessionStatus);
  const incomingLink = useIncomingLink();

  if (status === 'signedIn') return <SignedInNavigator incomingLink={incomingLink} />;
  if (status === 'loadingUser') return <LoadUserScreen />;
  return (
    <NavigationRoot>
      <ScreenStack screens={authScreens} />
    </NavigationRoot>
  );
}
