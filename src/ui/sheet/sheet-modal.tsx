import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../theme';
import { CONTENT_COLUMN, DURATION_MS, RADIUS, SPACING } from '../tokens';
import { SheetQueueProvider, useIsFirstInQueue } from './sheet-queue';
import { useModalDismissal } from './use-modal-dismissal';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
// With Reduce Motion the same timing drives a fade, so it must not be skipped.
const TIMING = {
  duration: DURATION_MS.sheet,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface SheetModalProps extends PropsWithChildren {
  label: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called when the closing animation has ended and the platform has dismissed the modal. */
  onHidden: () => void;
}

/** The platform's Modal takes and returns the focus, and reports Android's back. */
export function SheetModal({ label, isOpen, onClose, onHidden, children }: SheetModalProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Inside an iOS modal the top inset is 0, but the sheet covers the whole window.
  const topInset = Math.max(insets.top, initialWindowMetrics?.insets.top ?? 0);
  const windowHeight = useWindowDimensions().height;
  const isReducedMotion = useReducedMotion();
  const isPresented = useIsFirstInQueue();
  const { modalProps, dismissModal } = useModalDismissal(isOpen, onHidden);
  const openRatio = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const sheetHeight = useSharedValue(windowHeight);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (isOpen && !isPresented) {
      return;
    }
    openRatio.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) {
          scheduleOnRN(dismissModal);
        }
      }),
    );
  }, [isOpen, isPresented, dismissModal, openRatio]);

  const dragGesture = Gesture.Pan()
    .onChange((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const sheetStyle = useAnimatedStyle(() => {
    const slideOffset = isReducedMotion ? 0 : (1 - openRatio.get()) * sheetHeight.get();
    return {
      opacity: isReducedMotion ? openRatio.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      {...modalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.root, !isOpen && styles.inert]}>
        {/* On a tablet the scrim also shows beside the sheet, outside the Close button. */}
        <Animated.View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.column}
        >
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onClose}
            style={{ flexGrow: 1, minHeight: topInset + SPACING.xxxl }}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
              sheetStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={[styles.handle, { backgroundColor: colors.separator }]} />
              </View>
            </GestureDetector>
            <SheetQueueProvider>{children}</SheetQueueProvider>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: { ...CONTENT_COLUMN, flex: 1 },
  // A second press during the closing animation would repeat the action.
  inert: { pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  // Reaches above the sheet, to make a full touch target.
  handleArea: { height: 44, marginTop: -24, paddingTop: 32, alignItems: 'center' },
  handle: { width: 36, height: 5, borderRadius: RADIUS.round },
});
