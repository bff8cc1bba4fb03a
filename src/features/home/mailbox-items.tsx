import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { flattenMailboxTree, type MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { IconButton } from '../../ui/button';
import { createGroupItems, type ListItem } from '../../ui/screen/item-list';
import { IS_ANDROID, MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { MailboxRow, MailboxSectionRow } from '../mailboxes/mailbox-row';
import {
  getRowMailbox,
  groupMailboxes,
  listVisibleRows,
  type MailboxTreeRow,
} from '../mailboxes/mailbox-sections';
import type { Overview } from './queries';

/** In a larger tree, nested mailboxes start collapsed. */
const MAX_EXPANDED_MAILBOX_COUNT = 30;
const ACCESSIBILITY_ACTIONS = [{ name: 'options', label: 'Options' }];

/** Returns the collapsible mailbox tree as list items. */
export function useMailboxItems(
  { mailboxTree, accounts }: Overview,
  onOpenMenu: (mailbox: MailboxNode) => void,
): ListItem[] {
  const [expandedStates, setExpandedStates] = useState<Partial<Record<string, boolean>>>({});
  const setExpanded = (key: string, isExpanded: boolean) =>
    setExpandedStates({ ...expandedStates, [key]: isExpanded });
  const isSmallTree = flattenMailboxTree(mailboxTree).length <= MAX_EXPANDED_MAILBOX_COUNT;

  return groupMailboxes(mailboxTree, accounts).flatMap((section) => {
    const isExpanded = expandedStates[section.key] ?? true;
    const nodes = isExpanded ? section.nodes : [];
    const rows = listVisibleRows(nodes, (mailboxId) => expandedStates[mailboxId] ?? isSmallTree);
    const hasNesting = section.nodes.some(({ children }) => children.length > 0);
    return [
      {
        key: section.key,
        type: 'section',
        render: () => (
          <MailboxSectionRow
            section={section}
            icon={isExpanded ? ChevronUp : ChevronDown}
            aria-expanded={isExpanded}
            onPress={() => setExpanded(section.key, !isExpanded)}
          />
        ),
      },
      ...createGroupItems(section.key, rows, (row) => (
        <CollapsibleRow
          row={row}
          hasNesting={hasNesting}
          onToggle={() => setExpanded(row.node.id, !row.isExpanded)}
          onOpenMenu={() => onOpenMenu(getRowMailbox(section, row))}
        />
      )),
    ];
  });
}

interface CollapsibleRowProps {
  row: MailboxTreeRow;
  /** Whether any row of the section has a disclosure button. */
  hasNesting: boolean;
  onToggle: () => void;
  onOpenMenu: () => void;
}

function CollapsibleRow({ row, hasNesting, onToggle, onOpenMenu }: CollapsibleRowProps) {
  const { node, isExpanded } = row;
  const hasChildren = node.children.length > 0;
  return (
    <MailboxRow
      row={row}
      hasChevron={!hasChildren}
      onPress={() => router.push(`/mailbox/${node.id}`)}
      onLongPress={onOpenMenu}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      accessory={
        hasChildren ? (
          <View style={styles.disclosure}>
            <IconButton
              label={`${isExpanded ? 'Collapse' : 'Expand'} ${node.name}`}
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={20}
              onPress={onToggle}
            />
          </View>
        ) : (
          IS_ANDROID && hasNesting && <View style={styles.disclosure} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the counts in one column. Android has no chevrons, so its other rows reserve the width.
  disclosure: { width: MIN_TARGET_SIZE, marginLeft: -SPACING.sm },
});
