import { memo, useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { InlineButton, type Action } from '../button';
import type { IconComponent } from '../icon';
import { IconTile } from '../icon-tile';
import { Text } from '../text';
import { useTheme } from '../theme';
import { HAIRLINE_WIDTH, SPACING, type Tone } from '../tokens';
import { SheetModal } from './sheet-modal';
import { useSheetScroll } from './use-sheet-scroll';

const LIST_HEIGHT_RATIO = 0.55;
const MAX_LIST_HEIGHT = 480;

export interface SheetContentProps {
  title: string;
  explanation?: ReactNode;
  /** Drawn in a tile above the title. */
  icon?: IconComponent;
  tone?: Tone;
  /** A text action at the top right, such as "Clear". */
  action?: Action & { icon?: IconComponent };
  /** Replaces the icon, title, explanation and action. `title` still names the dialog. */
  header?: ReactNode;
  /** Pinned below the content. At large text sizes it scrolls with the content. */
  footer?: ReactNode;
  /** Gives `children`, a virtualized list that scrolls itself, a bounded height. */
  hasList?: boolean;
  children?: ReactNode;
}

export interface BottomSheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called on a press outside, a downward drag and Android's back. */
  onClose: () => void;
  /** Called once the sheet has left the screen. Present a share sheet or a picker from here. */
  onClosed?: () => void;
}

/** Mounts its children on opening, so their state starts fresh each time. */
export function BottomSheet({ isOpen, onClose, onClosed, ...content }: BottomSheetProps) {
  const [isMounted, setIsMounted] = useState(isOpen);
  const [closeCount, setCloseCount] = useState(0);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  const unmountSheet = useCallback(() => {
    setIsMounted(false);
    setCloseCount((count) => count + 1);
  }, []);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (closeCount > 0) {
      notifyClosed();
    }
  }, [closeCount]);

  return (
    isMounted && (
      <SheetModal label={content.title} isOpen={isOpen} onClose={onClose} onHidden={unmountSheet}>
        <RetainedContent isOpen={isOpen} {...content} />
      </SheetModal>
    )
  );
}

/** Keeps the last open props while closing, when the caller has already cleared its state. */
const RetainedContent = memo<SheetContentProps & { isOpen: boolean }>(
  SheetContent,
  (_previous, next) => !next.isOpen,
);

function SheetContent({ header, footer, hasList, children, ...heading }: SheetContentProps) {
  const { colors, isLargeText } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - SPACING.md > viewportHeight;
  const windowHeight = useWindowDimensions().height;
  const scrollRef = useSheetScroll(isOverflowing);
  const headerContent = header ?? <SheetHeading {...heading} />;
  if (hasList) {
    const height = Math.min(windowHeight * LIST_HEIGHT_RATIO, MAX_LIST_HEIGHT);
    return (
      <View style={[styles.content, styles.shrinking]}>
        {headerContent}
        <View style={[styles.list, { height }]}>{children}</View>
        {footer}
      </View>
    );
  }
  return (
    <>
      <ScrollView
        ref={scrollRef}
        persistentScrollbar
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.shrinking}
        contentContainerStyle={styles.content}
      >
        {headerContent}
        {children}
        {isLargeText && footer}
      </ScrollView>
      {!isLargeText && Boolean(footer) && (
        <View
          style={[
            styles.footer,
            isOverflowing && [styles.dividedFooter, { borderColor: colors.separator }],
          ]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

function SheetHeading({ title, explanation, icon, tone, action }: SheetContentProps) {
  const { isLargeText } = useTheme();
  const hasIcon = icon !== undefined && !isLargeText;
  const actionButton = action && <InlineButton {...action} />;
  return (
    <View style={styles.heading}>
      {hasIcon && (
        <View style={[styles.headingRow, styles.iconRow]}>
          <IconTile icon={icon} tone={tone} />
          {actionButton}
        </View>
      )}
      <View style={[styles.headingRow, isLargeText && styles.wrapping]}>
        <Text role="heading" variant="title" style={styles.shrinking}>
          {title}
        </Text>
        {!hasIcon && actionButton && <View style={styles.trailing}>{actionButton}</View>}
      </View>
      {Boolean(explanation) && (
        <Text variant="subhead" color="textSecondary">
          {explanation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexGrow: 0, flexShrink: 1, minWidth: 0 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  // Rows bring their own padding.
  list: { flexShrink: 1, marginHorizontal: -SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  dividedFooter: { paddingTop: SPACING.md, borderTopWidth: HAIRLINE_WIDTH },
  heading: { gap: 6 },
  headingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  // An action that does not fit goes above the title, and not between it and its explanation.
  wrapping: { flexWrap: 'wrap-reverse', rowGap: SPACING.xs },
  trailing: { marginLeft: 'auto' },
  iconRow: { marginBottom: 6 },
});
