import type { Platform } from '../../../src/platform/types';
import { apiUrl } from '../config';
import { BrowserMapView } from '../map/BrowserMapView';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserConnectivity } from './connectivity';
import { browserLocation } from './location';
import { browserNotifications } from './notifications';
import { browserPermissions } from './permissions';
import { browserPhotos } from './photos';
import { browserSharing } from './sharing';
import { browserTokenStorage } from './tokenStorage';

export const browserPlatform: Platform = {
  apiUrl,
  MapView: BrowserMapView,
  DateTimePicker: BrowserDateTimePicker,
  location: browserLocation,
  permissions: browserPermissions,
  photos: browserPhotos,
  tokenStorage: browserTokenStorage,
  connectivity: browserConnectivity,
  notifications: browserNotifications,
  sharing: browserSharing,
};
