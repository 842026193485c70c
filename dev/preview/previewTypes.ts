import type { LatLng } from '../../src/platform/mapTypes';
import type {
  PermissionName,
  PermissionStatus,
  ScheduledNotification,
} from '../../src/platform/types';

/** `slow` delays the first fix, `stale` reports a ten-minute-old fix and `none` reports an error. */
export type GpsSignal = 'good' | 'slow' | 'stale' | 'none';

/** The state of the simulated device. */
export interface PreviewControls {
  position: LatLng;
  accuracyM: number;
  gpsSignal: GpsSignal;
  /** Added to fix timestamps. Accelerated playback advances it to keep a walking speed. */
  gpsClockOffsetMs: number;
  permissions: Record<PermissionName, PermissionStatus>;
  isOnline: boolean;
}

export type PreviewControlsPatch = Partial<Omit<PreviewControls, 'permissions'>> & {
  permissions?: Partial<PreviewControls['permissions']>;
};

/** Set as `window.stoopsweepPreviewConfig` before the bundle loads. */
export interface PreviewConfig {
  apiUrl?: string;
  /** Applied on the first load in a browser profile only, so a reload keeps later changes. */
  token?: string;
  /** Applied on the first load in a browser profile only. */
  controls?: PreviewControlsPatch;
}

/** Available as `window.stoopsweepPreview` once the bundle has loaded. */
interface PreviewHandle {
  updateControls(patch: PreviewControlsPatch): void;
  /** Resolves at the end of `path`. Defaults: 0.5 mi in Park Slope, at 10 times walking speed. */
  playWalk(path?: LatLng[], playbackRate?: number): Promise<void>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
}

declare global {
  interface Window {
    stoopsweepPreviewConfig?: PreviewConfig;
    stoopsweepPreview: PreviewHandle;
  }
}
