import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { MilestoneCelebration } from '../components/milestones/MilestoneCelebration';
import { parseDeepLink } from './deepLinks';
import { mainScreens } from './mainScreens';
import { NavigationRoot } from './NavigationRoot';
import type { RootStackParamList } from './routeTypes';
import { ScreenStack } from './ScreenStack';
import { SessionEffects } from './SessionEffects';
import type { IncomingLink } from './useIncomingLink';

/** The screens of a user who is signed in and has joined a campaign. */
export function MainNavigator({ incomingLink }: { incomingLink: IncomingLink }): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const { url, clearUrl } = incomingLink;

  useEffect(() => {
    if (!isReady || !url) return;
    const target = parseDeepLink(url, mainScreens);
    if (target) navigationRef.dispatch(StackActions.push(target.name, target.params));
    clearUrl();
  }, [isReady, url, clearUrl, navigationRef]);

  return (
    <NavigationRoot ref={navigationRef} onReady={() => setIsReady(true)}>
      <ScreenStack screens={mainScreens} />
      {isReady && <SessionEffects />}
      <MilestoneCelebration />
    </NavigationRoot>
  );
}
