import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Returns the ref of a sheet's ScrollView. A text field must be the last control of its content. */
export function useSheetScroll(isOverflowing: boolean) {
  const scrollRef = useRef<ScrollView>(null);

  // Content that is cut off between two lines gives no other sign that more follows.
  useEffect(() => {
    if (isOverflowing) scrollRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  // The keyboard shortens the sheet, and iOS does not scroll the focused field back into view.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
