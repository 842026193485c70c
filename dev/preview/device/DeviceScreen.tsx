import './device.css';

import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../../src/App';
import { browserPlatform } from '../adapters/browserPlatform';
import { startNetworkSimulation } from '../adapters/connectivity';
import { startNotificationScheduler } from '../adapters/notifications';
import { emitAppStateOnPermissionChange } from '../adapters/permissions';
import { loadStoredPhotos } from '../adapters/photos';
import { NotificationBanner } from './NotificationBanner';
import { SystemBars } from './SystemBars';

/** Starts the simulated device's services. Must resolve before `DeviceScreen` renders. */
export async function startDevice(): Promise<void> {
  // BottomSheetTextInput calls `currentlyFocusedInput`, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  startNetworkSimulation();
  startNotificationScheduler();
  emitAppStateOnPermissionChange();
  await loadStoredPhotos();
}

export function DeviceScreen(): ReactElement {
  return (
    <>
      <App platform={browserPlatform} />
      <SystemBars />
      <NotificationBanner />
    </>
  );
}
