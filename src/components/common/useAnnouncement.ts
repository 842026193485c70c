import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends each new `message` to the screen reader, which does not announce the alert role itself. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
