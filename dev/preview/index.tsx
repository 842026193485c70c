import './preview.css';

import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import { browserNotifications } from './adapters/notifications';
import { browserTokenStorage } from './adapters/tokenStorage';
import { previewConfig } from './config';
import { updateControls } from './controls';
import { DeviceScreen, startDevice } from './device/DeviceScreen';
import { DesktopLayout } from './panel/DesktopLayout';
import { playWalk } from './walkPlayback';

const MIN_DESKTOP_WIDTH = 760;
const INITIALIZED_KEY = 'preview.initialized';

function applyInitialConfig(): void {
  if (localStorage.getItem(INITIALIZED_KEY)) return;
  localStorage.setItem(INITIALIZED_KEY, 'true');
  if (previewConfig.controls) updateControls(previewConfig.controls);
  if (previewConfig.token) void browserTokenStorage.saveToken(previewConfig.token);
}

/** Loads Android's system font, which is part of react-native-web's font stack. */
async function loadSystemFont(): Promise<void> {
  const modules = { 400: Roboto_400Regular, '500 600': Roboto_500Medium, 700: Roboto_700Bold };
  await Promise.all(
    Object.entries(modules).map(async ([weight, fontModule]) => {
      const source = `url("${Asset.fromModule(fontModule).uri}")`;
      document.fonts.add(await new FontFace('Roboto', source, { weight }).load());
    }),
  );
}

async function startPreview(): Promise<void> {
  // The desktop layout loads this page again in a phone-sized frame, where it is the device.
  const isDesktop = window.innerWidth >= MIN_DESKTOP_WIDTH;
  await Promise.all([loadSystemFont(), isDesktop ? null : startDevice()]);
  registerRootComponent(isDesktop ? DesktopLayout : DeviceScreen);
}

applyInitialConfig();
window.stoopsweepPreview = {
  updateControls,
  playWalk,
  listScheduledNotifications: browserNotifications.listScheduledNotifications,
};
void startPreview();
