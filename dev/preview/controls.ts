import { DEFAULT_POSITION } from './positions';
import type { PreviewControls, PreviewControlsPatch } from './previewTypes';
import { createPersistentStore } from './valueStore';

export const controlsStore = createPersistentStore<PreviewControls>('preview.controls', {
  position: DEFAULT_POSITION,
  accuracyM: 8,
  gpsSignal: 'good',
  gpsClockOffsetMs: 0,
  permissions: {
    location: 'granted',
    backgroundLocation: 'granted',
    camera: 'granted',
    photoLibrary: 'granted',
    notifications: 'granted',
  },
  isOnline: true,
});

export function updateControls(patch: PreviewControlsPatch): void {
  const controls = controlsStore.getValue();
  controlsStore.setValue({
    ...controls,
    ...patch,
    permissions: { ...controls.permissions, ...patch.permissions },
  });
}
