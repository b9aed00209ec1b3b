import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` to a screen reader whenever it changes after the first render.
 * This replaces aria-live, which Text ignores and iOS does not implement.
 */
export function useChangeAnnouncement(message: string | null | undefined): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
