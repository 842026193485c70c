import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionName, PermissionsAdapter, PermissionStatus } from '../types';

function getSystemPermissions(
  name: Exclude<PermissionName, 'notifications' | 'photoLibrary'>,
): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'android') {
    // A foreground service started from a visible screen needs no ACCESS_BACKGROUND_LOCATION.
    return name === 'camera'
      ? [ANDROID.CAMERA]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  }
  const iosPermissions = {
    camera: IOS.CAMERA,
    location: IOS.LOCATION_WHEN_IN_USE,
    backgroundLocation: IOS.LOCATION_ALWAYS,
  };
  return [iosPermissions[name]];
}

async function checkSystemStatuses(name: PermissionName): Promise<SystemStatus[]> {
  // The system photo pickers run outside the app and need no permission.
  if (name === 'photoLibrary') return ['granted'];
  if (name === 'notifications') return [(await checkNotifications()).status];
  return Object.values(await checkMultiple(getSystemPermissions(name)));
}

async function requestSystemStatuses(name: PermissionName): Promise<SystemStatus[]> {
  if (name === 'photoLibrary') return checkSystemStatuses(name);
  if (name === 'notifications') return [(await requestNotifications(['alert', 'sound'])).status];
  return Object.values(await requestMultiple(getSystemPermissions(name)));
}

/** Returns the most permissive status, so approximate location alone counts as granted. */
function mergeStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  if (statuses.includes('denied')) return 'requestable';
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

export function createNativePermissions(): PermissionsAdapter {
  const lastRequestResults = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status = mergeStatuses(await checkSystemStatuses(name));
      if (status === 'granted') lastRequestResults.delete(name);
      // Android reports `blocked` only from a request; a check reports it as `denied`.
      const wasBlocked = Platform.OS === 'android' && lastRequestResults.get(name) === 'blocked';
      return wasBlocked ? 'blocked' : status;
    },

    async requestPermission(name) {
      const status = mergeStatuses(await requestSystemStatuses(name));
      lastRequestResults.set(name, status);
      return status;
    },

    openSettings: () => openSettings('application'),
  };
}
