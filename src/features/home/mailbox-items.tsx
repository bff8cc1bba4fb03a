import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countDescendantMessages,
  flattenMailboxTree,
} from '../../core/archive/mailboxes/mailbox-tree';
import { IconButton } from '../../ui/button';
import { formatCount, formatPlural } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { getMailboxIcon } from '../../ui/mailbox-icon';
import { createGroupItems, type ListItem } from '../../ui/screen/item-list';
import { SectionTitle } from '../../ui/section';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import {
  groupMailboxes,
  listVisibleRows,
  type MailboxSection,
  type MailboxTreeRow,
} from '../mailboxes/mailbox-sections';
import type { Overview } from './queries';

/** In a larger tree, nested mailboxes start collapsed. */
const MAX_EXPANDED_MAILBOX_COUNT = 30;

/** Returns the collapsible mailbox tree as list items. */
export function useMailboxItems({ mailboxTree, accounts }: Overview): ListItem[] {
  const [expandedStates, setExpandedStates] = useState<Partial<Record<string, boolean>>>({});
  const setExpanded = (key: string, isExpanded: boolean) =>
    setExpandedStates({ ...expandedStates, [key]: isExpanded });
  const isSmallTree = flattenMailboxTree(mailboxTree).length <= MAX_EXPANDED_MAILBOX_COUNT;

  return groupMailboxes(mailboxTree, accounts).flatMap((section) => {
    const isExpanded = expandedStates[section.key] ?? true;
    const nodes = isExpanded ? section.nodes : [];
    const rows = listVisibleRows(nodes, (mailboxId) => expandedStates[mailboxId] ?? isSmallTree);
    const toggleSection = () => setExpanded(section.key, !isExpanded);
    return [
      {
        key: section.key,
        type: 'section',
        render: () => (
          <SectionToggle section={section} isExpanded={isExpanded} onToggle={toggleSection} />
        ),
      },
      ...createGroupItems(section.key, rows, (row) => (
        <MailboxRow {...row} onToggle={() => setExpanded(row.node.id, !row.isExpanded)} />
      )),
    ];
  });
}

interface SectionToggleProps {
  section: MailboxSection;
  isExpanded: boolean;
  onToggle: () => void;
}

function SectionToggle({ section, isExpanded, onToggle }: SectionToggleProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.section}>
      <SectionTitle title={section.title} detail={section.detail} />
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} color="textSecondary" />
    </Touchable>
  );
}

function MailboxRow({
  node,
  depth,
  isExpanded,
  onToggle,
}: MailboxTreeRow & { onToggle: () => void }) {
  const hasChildren = node.children.length > 0;
  const childCountText = formatPlural(node.children.length, 'mailbox', 'mailboxes');
  // A collapsed row stands for its whole subtree, whose mail would otherwise seem to be missing.
  const messageCount = node.messageCount + (isExpanded ? 0 : countDescendantMessages(node));
  return (
    <ListRow
      aria-label={`${node.name}, ${formatPlural(messageCount, 'message')}`}
      icon={getMailboxIcon(node.role, isExpanded)}
      title={node.name}
      subtitle={hasChildren && !isExpanded ? `${childCountText} inside` : undefined}
      value={isExpanded && messageCount === 0 ? undefined : formatCount(messageCount)}
      depth={depth}
      numberOfLines={1}
      hasChevron={!hasChildren}
      onPress={() => router.push(`/mailbox/${node.id}`)}
      accessory={
        hasChildren && (
          <View style={styles.disclosure}>
            <IconButton
              label={`${isExpanded ? 'Collapse' : 'Expand'} ${node.name}`}
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={20}
              onPress={onToggle}
            />
          </View>
        )
      }
    />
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
  // Keeps the count in line with those of rows that have a chevron.
  disclosure: { marginLeft: -SPACING.sm },
});
