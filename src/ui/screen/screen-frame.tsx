import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { ToastOutlet } from '../toast';
import { CONTENT_COLUMN, HAIRLINE_WIDTH, SPACING } from '../tokens';
import { ScreenBodyContext, SetTabBarHiddenContext } from './contexts';

const MAX_FOOTER_HEIGHT_RATIO = 0.4;

export interface ScreenProps {
  /** `background` for grouped content, `surface` for mail and forms. */
  background?: 'background' | 'surface';
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer as a bar, for a footer that sums up a scrolling list. */
  isFooterRaised?: boolean;
  /** An ActionBar. It replaces the tab bar while the screen is focused. */
  actionBar?: ReactNode;
  /** Spans the window, so that the side margins scroll too. It applies CONTENT_COLUMN itself. */
  children?: ReactNode;
}

interface ScreenFrameProps extends ScreenProps {
  renderHeader: (isScrolled: boolean) => ReactNode;
}

export function ScreenFrame({
  renderHeader,
  background = 'background',
  footer,
  isFooterRaised = false,
  actionBar,
  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasBottomBar = useBottomBar(Boolean(actionBar));

  const footerInset = hasBottomBar ? 0 : insets.bottom;
  const bottomInset = footer ? 0 : footerInset;
  const body = useMemo(
    () => ({ bottomInset, footerHeight, setIsScrolled, setIsOverflowing }),
    [bottomInset, footerHeight],
  );
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, { backgroundColor: colors[background], paddingTop: insets.top }]}>
      <View
        style={[
          sideInsets,
          styles.header,
          { borderColor: isScrolled ? colors.separator : 'transparent' },
        ]}
      >
        <View style={CONTENT_COLUMN}>{renderHeader(isScrolled)}</View>
      </View>
      <View style={[styles.screen, sideInsets]}>
        <ScreenBodyContext value={body}>{children}</ScreenBodyContext>
        {isFocused && <ToastOutlet bottomInset={bottomInset} />}
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: footerInset }}
          style={[
            sideInsets,
            styles.footer,
            {
              paddingBottom: footerInset,
              backgroundColor: colors[isFooterRaised ? 'surface' : background],
              borderColor: isFooterRaised || isOverflowing ? colors.separator : 'transparent',
            },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={{ maxHeight: windowHeight * MAX_FOOTER_HEIGHT_RATIO }}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      )}
      {actionBar}
    </View>
  );
}

/** Hides the tab bar behind an action bar. Returns whether either bar is below the screen. */
function useBottomBar(hasActionBar: boolean): boolean {
  const setTabBarHidden = useContext(SetTabBarHiddenContext);
  useFocusEffect(
    useCallback(() => {
      if (!hasActionBar || setTabBarHidden === null) {
        return;
      }
      setTabBarHidden(true);
      return () => setTabBarHidden(false);
    }, [hasActionBar, setTabBarHidden]),
  );
  return hasActionBar || setTabBarHidden !== null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { borderBottomWidth: HAIRLINE_WIDTH },
  footer: { borderTopWidth: HAIRLINE_WIDTH },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
