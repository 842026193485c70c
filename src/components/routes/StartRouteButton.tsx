import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { Button } from '../common/Button';

/** Asks for the location permissions, then calls `onStart`. Background location is optional. */
export function StartRouteButton({ onStart }: { onStart: () => void }): ReactElement {
  const { permissions } = usePlatform();
  const location = usePermissionPrompt(
    'location',
    'Stoopsweep uses your location to draw the route that you walk.',
  );
  const backgroundLocation = usePermissionPrompt('backgroundLocation');

  async function startRoute(): Promise<void> {
    if (!(await location.ensurePermission())) return;
    if ((await permissions.checkPermission('backgroundLocation')) === 'requestable') {
      await backgroundLocation.ensurePermission();
    }
    onStart();
  }

  return (
    <>
      <Button label="Start route" icon={Play} onPress={() => void startRoute()} />
      {location.permissionSheet}
      {backgroundLocation.permissionSheet}
    </>
  );
}
