import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns a ref for a FormScroll that scrolls to its end whenever a new `outcome` is shown there. */
export function useScrollToOutcome(outcome: object | string | null) {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (outcome === null) return;
    // The outcome's view is laid out in the next frame.
    const frameId = requestAnimationFrame(() => scrollView.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [outcome]);
  return scrollView;
}
