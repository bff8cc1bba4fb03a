import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useRef, type PropsWithChildren, type Ref } from 'react';
import {
  ScrollView,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, SPACING } from '../tokens';
import { ScreenBodyContext } from './contexts';

/** Returns the props that connect a scrolling view to its screen's header, footer and safe area. */
function useScrollProps(paddingHorizontal: number, gap?: number) {
  const { bottomInset, setIsScrolled, setIsOverflowing } = useContext(ScreenBodyContext);
  const heights = useRef({ viewport: Infinity, content: 0 });
  function updateHeights(changes: Partial<typeof heights.current>) {
    const { viewport, content } = Object.assign(heights.current, changes);
    setIsOverflowing(content - SPACING.lg > viewport);
  }
  return {
    onLayout: (event: LayoutChangeEvent) =>
      updateHeights({ viewport: event.nativeEvent.layout.height }),
    onContentSizeChange: (_width: number, height: number) => updateHeights({ content: height }),
    // A hardware keyboard can scroll content that has no control only if the view takes the focus.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.sm),
    contentContainerStyle: {
      ...CONTENT_COLUMN,
      gap,
      paddingHorizontal,
      paddingTop: paddingHorizontal === 0 ? 0 : SPACING.xs,
      paddingBottom: bottomInset + SPACING.lg,
    },
  } as const;
}

interface ScreenScrollProps extends ScrollViewProps {
  /** Makes short content as tall as the screen, so that a child can grow into the free space. */
  isFilling?: boolean;
}

/** Scrolls a screen's content, with the screen margin and a gap between children. */
export function ScreenScroll({ isFilling, ...props }: ScreenScrollProps) {
  const scrollProps = useScrollProps(SPACING.lg, SPACING.md);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, isFilling && { flexGrow: 1 }]}
      {...props}
    />
  );
}

interface FormScrollProps extends PropsWithChildren {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function FormScroll({ ref, children }: FormScrollProps) {
  const { footerHeight } = useContext(ScreenBodyContext);
  const scrollProps = useScrollProps(SPACING.lg, SPACING.md);
  return (
    // The offset leaves room for the focused field's error text.
    <KeyboardAwareScrollView ref={ref} bottomOffset={footerHeight + SPACING.xxxl} {...scrollProps}>
      {children}
    </KeyboardAwareScrollView>
  );
}

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Omits the screen margin, for rows that span the screen. */
  isFullWidth?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list as a screen's content. GroupItem gives its rows the grouped look. */
export function ScreenList<Item>({
  isFullWidth = false,
  onScroll,
  ...props
}: ScreenListProps<Item>) {
  const scrollProps = useScrollProps(isFullWidth ? 0 : SPACING.lg);
  return (
    <FlashList
      // Anchoring would scroll a banner or a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
      {...props}
      onScroll={(event) => {
        scrollProps.onScroll(event);
        onScroll?.(event);
      }}
    />
  );
}
