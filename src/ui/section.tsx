import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineButton, type Action } from './button';
import { InlineIcon, type IconComponent } from './icon';
import { Text } from './text';
import { SPACING, type TextColorName } from './tokens';

interface SectionHeaderProps {
  title: string;
  /** Secondary text after the title, such as an address. */
  detail?: string;
  action?: Action;
}

/** Carries its own spacing, for use as an item of a list. Elsewhere use Section. */
export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <SectionTitle title={title} detail={detail} />
      {action && <InlineButton {...action} />}
    </View>
  );
}

export function SectionTitle({ title, detail }: Omit<SectionHeaderProps, 'action'>) {
  return (
    <View style={styles.title}>
      <Text role="heading" variant="subhead" weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      )}
    </View>
  );
}

interface SectionProps extends PropsWithChildren, Partial<SectionHeaderProps> {
  footnote?: string;
}

/** A header, content and a footnote, as one child of ScreenScroll or FormScreen. */
export function Section({ title, footnote, children, ...header }: SectionProps) {
  return (
    <View style={title !== undefined && styles.titledSection}>
      {title !== undefined && <SectionHeader title={title} {...header} />}
      <View style={styles.content}>
        {children}
        {footnote !== undefined && <Footnote>{footnote}</Footnote>}
      </View>
    </View>
  );
}

interface FootnoteProps extends PropsWithChildren {
  icon?: IconComponent;
  color?: TextColorName;
  isCentered?: boolean;
}

export function Footnote({
  icon,
  color = 'textSecondary',
  isCentered = false,
  children,
}: FootnoteProps) {
  return (
    <View style={[styles.footnote, isCentered && styles.centered]}>
      {icon && <InlineIcon icon={icon} size={15} color={color} />}
      <Text
        variant="footnote"
        color={color}
        align={isCentered ? 'center' : undefined}
        style={styles.footnoteText}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  // The header's own spacing replaces the gap of the scrolling view.
  titledSection: { marginTop: -SPACING.md },
  content: { gap: SPACING.sm },
  footnote: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
  centered: { justifyContent: 'center' },
  footnoteText: { flexShrink: 1 },
});
