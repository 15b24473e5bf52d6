import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `message` aloud on iOS, which ignores the `aria-live` that serves Android. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
