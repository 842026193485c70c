import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '../../../src/platform/types';
import { controlsStore, updateControls } from '../controls';
import { showSystemDialog } from '../device/SystemDialog';
import { PermissionControls } from '../panel/PermissionControls';

const PROMPT_TITLES: Record<PermissionName, string> = {
  location: 'Allow Stoopsweep to use your location?',
  backgroundLocation: 'Allow Stoopsweep to use your location while the phone is locked?',
  camera: 'Allow Stoopsweep to use the camera?',
  photoLibrary: 'Allow Stoopsweep to open your photos?',
  notifications: 'Allow Stoopsweep to send you notifications?',
};

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  return controlsStore.getValue().permissions[name];
}

/** On a phone, a permission changes in Settings or a prompt, and the app then becomes active. */
export function emitAppStateOnPermissionChange(): void {
  let previousJson = JSON.stringify(controlsStore.getValue().permissions);
  controlsStore.subscribe(({ permissions }) => {
    const json = JSON.stringify(permissions);
    if (json === previousJson) return;
    previousJson = json;
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export const browserPermissions: PermissionsAdapter = {
  checkPermission,

  async requestPermission(name) {
    if ((await checkPermission(name)) === 'requestable') {
      const action = await showSystemDialog({
        title: PROMPT_TITLES[name],
        actions: ["Don't allow", 'Allow'],
      });
      updateControls({ permissions: { [name]: action === 'Allow' ? 'granted' : 'blocked' } });
    }
    return checkPermission(name);
  },

  async openSettings() {
    await showSystemDialog({
      title: 'Phone settings',
      actions: ['Back to Stoopsweep'],
      children: <PermissionControls />,
    });
  },
};
