import { createEmitter } from '../../src/platform/createEmitter';
import type { Platform, SharedFile, SharedText } from '../../src/platform/types';
import { createFakeLocation } from './createFakeLocation';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePermissions } from './createFakePermissions';
import { createFakePhotos } from './createFakePhotos';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

function createFakeTokenStorage() {
  let storedToken: string | null = null;
  return {
    loadToken: jest.fn(async () => storedToken),
    saveToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    clearToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    watchConnectivity: jest.fn((listener: (isOnline: boolean) => void) => {
      listener(isOnline);
      return changes.subscribe(listener);
    }),
    setOnline(value: boolean) {
      isOnline = value;
      changes.emitValue(value);
    },
  };
}

/** An in-memory device: online, located, signed out, with every permission granted. */
export function createFakePlatform() {
  return {
    apiUrl: 'https://api.stoopsweep.test',
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    location: createFakeLocation(),
    permissions: createFakePermissions(),
    photos: createFakePhotos(),
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivity(),
    notifications: createFakeNotifications(),
    sharing: {
      shareText: jest.fn(async (_text: SharedText) => {}),
      shareFile: jest.fn(async (_file: SharedFile) => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
  } satisfies Platform;
}
