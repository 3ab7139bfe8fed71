// These hooks replace `aria-live`, which iOS ignores, and which Android ignores on a `Text`.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to a screen reader on mount, and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Announces `message` to a screen reader whenever it changes, but not on mount. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message === previousMessageRef.current) return;
    previousMessageRef.current = message;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
