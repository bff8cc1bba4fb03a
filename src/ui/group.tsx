import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { HAIRLINE_WIDTH, RADIUS, SPACING } from './tokens';

interface GroupProps extends PropsWithChildren, Pick<ViewProps, 'role' | 'aria-label'> {
  /** `plain` has no card, and aligns its rows with the text of a sheet or a form. */
  variant?: 'card' | 'plain';
}

/** Holds rows. Each row draws a separator above itself, and the group clips the first one. */
export function Group({ variant = 'card', children, ...props }: GroupProps) {
  const { colors } = useTheme();
  const card = { backgroundColor: colors.surface, borderRadius: RADIUS.group };
  return (
    <View style={[styles.clipped, variant === 'card' ? card : styles.plain]} {...props}>
      <View style={styles.firstRow}>{children}</View>
    </View>
  );
}

interface GroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a Group, for virtualized lists. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.clipped,
        { backgroundColor: colors.surface },
        isFirst && styles.top,
        isLast && styles.bottom,
      ]}
    >
      <View style={isFirst && styles.firstRow}>{children}</View>
    </View>
  );
}

/** Pads free-form content inside a Group. */
export function GroupContent({ children }: PropsWithChildren) {
  return <View style={styles.content}>{children}</View>;
}

export function Separator({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: HAIRLINE_WIDTH, marginLeft: inset, backgroundColor: colors.separator }}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  plain: { marginHorizontal: -SPACING.lg },
  firstRow: { marginTop: -HAIRLINE_WIDTH },
  top: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  bottom: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
  content: { padding: SPACING.lg, gap: SPACING.sm },
});
