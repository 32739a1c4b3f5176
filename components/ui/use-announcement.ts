import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message as it appears. On phones the alert role does not. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
