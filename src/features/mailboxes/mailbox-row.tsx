import type { ComponentProps } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { countDescendantMessages } from '../../core/archive/mailboxes/mailbox-tree';
import { formatCount, formatPlural } from '../../ui/format';
import { Icon, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { getMailboxIcon } from '../../ui/mailbox-icon';
import { SectionTitle } from '../../ui/section';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { MailboxSection, MailboxTreeRow } from './mailbox-sections';

interface MailboxRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  row: MailboxTreeRow;
  /** Appended to the accessible name, to say what a press opens. */
  labelSuffix?: string;
}

export function MailboxRow({ row, labelSuffix = '', ...props }: MailboxRowProps) {
  const { node, depth, isExpanded } = row;
  const isCollapsed = node.children.length > 0 && !isExpanded;
  const childCountText = formatPlural(node.children.length, 'mailbox', 'mailboxes');
  // A collapsed row stands for its whole subtree, whose mail would otherwise seem to be missing.
  const messageCount = node.messageCount + (isCollapsed ? countDescendantMessages(node) : 0);
  return (
    <ListRow
      aria-label={`${node.name}, ${formatPlural(messageCount, 'message')}${labelSuffix}`}
      icon={getMailboxIcon(node.role, isExpanded)}
      title={node.name}
      subtitle={isCollapsed ? `${childCountText} inside` : undefined}
      value={isExpanded && messageCount === 0 ? undefined : formatCount(messageCount)}
      depth={depth}
      numberOfLines={1}
      {...props}
    />
  );
}

interface MailboxSectionRowProps extends Pick<PressableProps, 'aria-label' | 'aria-expanded'> {
  section: MailboxSection;
  /** Drawn only if `onPress` is set. */
  icon: IconComponent;
  onPress?: () => void;
}

export function MailboxSectionRow({ section, icon, onPress, ...props }: MailboxSectionRowProps) {
  const title = <SectionTitle title={section.title} detail={section.detail} />;
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={styles.section}>
      {title}
      <Icon icon={icon} size={22} color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.section}>{title}</View>
  );
}

const styles = StyleSheet.create({
  section: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
});
