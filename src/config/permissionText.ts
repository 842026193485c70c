import type { PermissionName } from '../platform/types';

interface PermissionText {
  requestTitle: string;
  deniedTitle: string;
  /** One sentence, shown before the system prompt. */
  reason: string;
}

export const PERMISSION_TEXT: Record<PermissionName, PermissionText> = {
  location: {
    requestTitle: 'Use your location?',
    deniedTitle: 'Location is off',
    reason: "Stoopsweep uses your location to put pins in the right place and show what's nearby.",
  },
  backgroundLocation: {
    requestTitle: 'Record with your phone locked?',
    deniedTitle: 'Recording may stop when locked',
    reason: 'Stoopsweep uses your location in the background only while you record a route.',
  },
  camera: {
    requestTitle: 'Use your camera?',
    deniedTitle: 'Camera access is off',
    reason: 'Stoopsweep uses the camera only when you attach a photo.',
  },
  photoLibrary: {
    requestTitle: 'Open your photos?',
    deniedTitle: 'Photo access is off',
    reason: 'Stoopsweep sees only the photos that you choose.',
  },
  notifications: {
    requestTitle: 'Turn on notifications?',
    deniedTitle: 'Notifications are off',
    reason: 'Stoopsweep reminds you before your events and tells you when plans change.',
  },
};
