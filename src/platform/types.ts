import type { ComponentType } from 'react';

import type { MapViewProps } from './mapTypes';

export type Unsubscribe = () => void;

export type PermissionName =
  'location' | 'backgroundLocation' | 'camera' | 'photoLibrary' | 'notifications';

/**
 * - `requestable`: the system prompt can be shown.
 * - `blocked`: only the system settings can grant it.
 * - `unavailable`: the device lacks the feature.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionsAdapter {
  /** Never prompts. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationFix {
  lat: number;
  lng: number;
  /** Radius of uncertainty in meters. */
  accuracyM: number;
  /** Epoch milliseconds. */
  timestamp: number;
}

export type LocationErrorCode = 'permission_denied' | 'unavailable' | 'timeout';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  /** The subscription stays active, so fixes can follow an error. */
  onError(code: LocationErrorCode): void;
}

export interface NotificationText {
  title: string;
  body: string;
}

/** The caller requests the permission first. */
export interface LocationAdapter {
  /** Resolves with a recent fix. Rejects with a `LocationError`, at the latest after `timeoutMs`. */
  getCurrentFix(timeoutMs: number): Promise<LocationFix>;
  /** Reports fixes while the app is in the foreground. */
  watchPosition(listener: LocationListener): Unsubscribe;
  /**
   * Also reports fixes while the screen is locked. Must start in the foreground. Android displays
   * `notification` for the duration.
   */
  watchPositionInBackground(
    listener: LocationListener,
    notification: NotificationText,
  ): Unsubscribe;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoErrorCode = 'permission_denied' | 'camera_unavailable' | 'unreadable' | 'missing';

/** Stored photos are addressed by file name, because iOS changes the container path on update. */
export interface PhotosAdapter {
  /** Resolves with temporary URIs, or with none on cancel. Rejects with a `PhotoError`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Replaces a picked photo by an upright JPEG of at most 1,600 px. Rejects with a `PhotoError`. */
  storePhoto(sourceUri: string, fileName: string): Promise<void>;
  /** Returns a URI for `Image`. It is valid for this run only and must not be persisted. */
  getPhotoUri(fileName: string): string;
  /** Appends the photo as a multipart part. Rejects with a `PhotoError` of code `missing`. */
  appendPhotoPart(formData: FormData, fieldName: string, fileName: string): Promise<void>;
  listPhotoFileNames(): Promise<string[]>;
  /** Succeeds when the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
}

export interface TokenStorageAdapter {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state, possibly asynchronously, and after each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type NotificationData = Record<string, string>;

export interface LocalNotification extends NotificationText {
  /** Displaying or scheduling an existing id replaces that notification. */
  id: string;
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. Must be in the future. */
  timestamp: number;
}

export interface NotificationsAdapter {
  displayNotification(notification: LocalNotification): Promise<void>;
  /** The system holds at most 50 scheduled notifications. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Removes a displayed or scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Reports each tap once. A tap that launched the app is delivered to the first listener. */
  watchNotificationTaps(listener: (data: NotificationData) => void): Unsubscribe;
}

/** Values are wall-clock strings, so the device's time zone never affects them. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` in date mode, `HH:mm` in time mode. */
  value: string;
  /** `yyyy-MM-dd`. Date mode only. */
  minimumDate?: string;
  /** `yyyy-MM-dd`. Date mode only. */
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface SharedText {
  message: string;
  url?: string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Sharing opens the system share sheet, and also resolves when the user dismisses it. */
export interface SharingAdapter {
  shareText(text: SharedText): Promise<void>;
  /** The file stays on the device, because the receiving app can read it after the sheet closes. */
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

/** The device capabilities that an entry point injects into the app. */
export interface Platform {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  location: LocationAdapter;
  permissions: PermissionsAdapter;
  photos: PhotosAdapter;
  tokenStorage: TokenStorageAdapter;
  connectivity: ConnectivityAdapter;
  notifications: NotificationsAdapter;
  sharing: SharingAdapter;
}
