import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { ScreenBodyContext } from './screen/contexts';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTENT_COLUMN, SPACING, type Tone } from './tokens';

const MAX_LINE_WIDTH = 340;

interface StatusHeadingProps {
  icon?: IconComponent;
  tone?: Tone;
  title: string;
  explanation: ReactNode;
}

/** A centred icon, title and explanation, at the top of a summary or a form. */
export function StatusHeading({ icon, tone, title, explanation }: StatusHeadingProps) {
  const { isLargeText, textScale } = useTheme();
  const isProblem = tone === 'warning' || tone === 'danger';
  const textStyle = { width: '100%', maxWidth: MAX_LINE_WIDTH * textScale } as const;
  return (
    <View style={styles.heading}>
      {icon && (isProblem || !isLargeText) && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} shape="circle" />
        </View>
      )}
      <Text role="heading" variant="title" align="center" style={textStyle}>
        {title}
      </Text>
      <Text variant="subhead" color="textSecondary" align="center" style={textStyle}>
        {explanation}
      </Text>
    </View>
  );
}

/** A StatusHeading that starts a scrolling screen, with the spacing that this needs. */
export function ScreenHeading(props: StatusHeadingProps) {
  return (
    <View style={styles.screenHeading}>
      <StatusHeading {...props} />
    </View>
  );
}

/** Fills the free space of a screen. `children` are the next actions. */
export function EmptyState(props: PropsWithChildren<StatusHeadingProps>) {
  const { bottomInset } = useContext(ScreenBodyContext);
  return (
    <ScrollView
      contentContainerStyle={[styles.emptyState, { paddingBottom: bottomInset + SPACING.xxl }]}
      keyboardShouldPersistTaps="handled"
    >
      <EmptyStateContent {...props} />
    </ScrollView>
  );
}

/** An EmptyState that does not scroll by itself, for a ScreenScroll with `isFilling`. */
export function EmptyStateContent({ children, ...heading }: PropsWithChildren<StatusHeadingProps>) {
  return (
    <View style={styles.content}>
      <StatusHeading {...heading} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  screenHeading: { paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  icon: { marginBottom: SPACING.sm },
  emptyState: { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.xxl },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  actions: { alignSelf: 'center', minWidth: 132, maxWidth: '100%', gap: SPACING.sm },
});
