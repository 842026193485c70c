import { Linking, Platform } from 'react-native';

import { useToast } from '../context/ToastContext';
import type { LatLng } from '../platform/mapTypes';

function buildDirectionsUrl({ lat, lng }: LatLng): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // A `geo:` URI opens whichever maps app the Android user prefers.
  return Platform.OS === 'android'
    ? `geo:${coordinates}?q=${coordinates}`
    : `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`;
}

/** Returns a function that opens a destination in the phone's maps app. */
export function useDirections(): (destination: LatLng) => Promise<void> {
  const { showToast } = useToast();

  return async function openDirections(destination) {
    try {
      await Linking.openURL(buildDirectionsUrl(destination));
    } catch {
      showToast({
        variant: 'error',
        title: "Couldn't open directions",
        message: 'Install a maps app and try again.',
      });
    }
  };
}
