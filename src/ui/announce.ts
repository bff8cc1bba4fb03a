import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatPercent } from './format';

/** Announces `text` to screen readers on mount and whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

/** Announces `ratio`, from 0 to 1, at each multiple of 10%. */
export function useProgressAnnouncement(ratio: number): void {
  const tenthCount = Math.floor(ratio * 10);
  useAnnouncement(tenthCount > 0 ? formatPercent(tenthCount / 10) : null);
}
