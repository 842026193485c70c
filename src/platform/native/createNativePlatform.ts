import type { Platform } from '../types';
import { createNativeConnectivity } from './connectivity';
import { createNativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { createNativeNotifications } from './notifications';
import { createNativePermissions } from './permissions';
import { nativePhotos } from './photos';
import { nativeSharing } from './sharing';
import { nativeTokenStorage } from './tokenStorage';

const DEVELOPMENT_API_URL = 'http://127.0.0.1:8000';

/** Call once at startup: Android runs background handlers without mounting a component. */
export function createNativePlatform(): Platform {
  // scripts/check-release-inputs.mjs stops a release build that lacks EXPO_PUBLIC_API_URL.
  const apiUrl = (process.env.EXPO_PUBLIC_API_URL || DEVELOPMENT_API_URL)
    .trim()
    .replace(/\/+$/, '');
  return {
    apiUrl,
    MapView: NativeMapView,
    DateTimePicker: NativeDateTimePicker,
    location: createNativeLocation(),
    permissions: createNativePermissions(),
    photos: nativePhotos,
    tokenStorage: nativeTokenStorage,
    connectivity: createNativeConnectivity(apiUrl),
    notifications: createNativeNotifications(),
    sharing: nativeSharing,
  };
}
