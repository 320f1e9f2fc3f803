import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader say `text` when `value` changes. iOS has no live regions, so it ignores `aria-live`. */
export function useChangeAnnouncement(text: string | undefined, value: unknown = text): void {
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (text && value !== previousValueRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousValueRef.current = value;
  }, [text, value]);
}
