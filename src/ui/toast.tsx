import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTENT_COLUMN, DURATION_MS, RADIUS, SPACING } from './tokens';

const TOAST_DURATION_MS = 4000;
const FADE_IN = FadeIn.duration(DURATION_MS.fade).reduceMotion(ReduceMotion.Never);
const FADE_OUT = FadeOut.duration(DURATION_MS.fade).reduceMotion(ReduceMotion.Never);

const ToastContext = createContext<{ text: string } | null>(null);
const ShowToastContext = createContext<((text: string) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  // An object, so that showing the same text again restarts the timer.
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const [showToast] = useState(() => (text: string) => setToast({ text }));

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns `showToast(text)`, for confirmations. An error belongs in a Banner. */
export function useToast(): (text: string) => void {
  const showToast = useContext(ShowToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}

/** The focused screen renders this, because a view at the root lies below a native modal. */
export function ToastOutlet({ bottomInset }: { bottomInset: number }) {
  const { colors } = useTheme();
  const toast = useContext(ToastContext);
  if (toast === null) {
    return null;
  }
  return (
    <Animated.View
      role="status"
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={[styles.column, { bottom: bottomInset + SPACING.md }]}
    >
      <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
        <Icon icon={CircleCheck} size={20} color="surface" />
        <Text variant="subhead" weight="medium" color="surface" style={styles.text}>
          {toast.text}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'none' },
  toast: {
    marginHorizontal: SPACING.lg,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    boxShadow: '0 6px 16px #00000033',
  },
  text: { flex: 1 },
});
