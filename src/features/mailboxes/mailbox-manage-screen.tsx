import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import type { Account } from '../../core/storage/accounts';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatCount, formatPlural } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { getMailboxIcon } from '../../ui/mailbox-icon';
import { goBack } from '../../ui/navigation';
import { QueryView } from '../../ui/query-view';
import type { HeaderAction } from '../../ui/screen/header-button';
import { createGroupItems, ItemList } from '../../ui/screen/item-list';
import { StackScreen } from '../../ui/screen/screen';
import { SectionTitle } from '../../ui/section';
import { IS_ANDROID, MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { useOverview } from '../home/queries';
import { groupMailboxes, listVisibleRows, type MailboxSection } from './mailbox-sections';
import { MailboxSheets, type MailboxSheetRequest } from './mailbox-sheets';

const CREATE_REQUEST: MailboxSheetRequest = { name: 'create', mailbox: null };
const DONE_ACTION: HeaderAction = {
  label: 'Done',
  androidIcon: X,
  isEmphasized: true,
  onPress: goBack,
};

export function MailboxManageScreen() {
  const { create } = useLocalSearchParams<{ create?: string }>();
  const [request, setRequest] = useState(create === undefined ? null : CREATE_REQUEST);
  const query = useOverview();
  const createAction = {
    label: 'New mailbox',
    icon: FolderPlus,
    onPress: () => setRequest(CREATE_REQUEST),
  };

  return (
    <StackScreen
      title="Manage mailboxes"
      leadingAction={IS_ANDROID ? DONE_ACTION : createAction}
      actions={[IS_ANDROID ? createAction : DONE_ACTION]}
    >
      <QueryView query={query}>
        {({ mailboxTree, accounts }) =>
          mailboxTree.length === 0 ? (
            <EmptyState
              icon={FolderPlus}
              title="No mailboxes yet"
              explanation="Archiving an account or importing a file creates them. You can also add your own."
            >
              <Button label="Add a mailbox" variant="tonal" onPress={createAction.onPress} />
            </EmptyState>
          ) : (
            <MailboxList
              tree={mailboxTree}
              accounts={accounts}
              onSelect={(mailbox) => setRequest({ name: 'menu', mailbox })}
            />
          )
        }
      </QueryView>
      <MailboxSheets request={request} onChange={setRequest} />
    </StackScreen>
  );
}

interface MailboxListProps {
  tree: MailboxNode[];
  accounts: Account[];
  onSelect: (mailbox: MailboxNode) => void;
}

function MailboxList({ tree, accounts, onSelect }: MailboxListProps) {
  const items = groupMailboxes(tree, accounts).flatMap((section) => {
    const root = tree.find(({ id }) => id === section.rootId);
    const header = {
      key: section.key,
      type: 'section',
      render: () => <SectionRow section={section} onPress={root && (() => onSelect(root))} />,
    };
    const rows = listVisibleRows(section.nodes, () => true);
    const rowItems = createGroupItems(section.key, rows, ({ node, depth, isExpanded }) => (
      <ListRow
        aria-label={`${node.name}, ${formatPlural(node.messageCount, 'message')}, options`}
        icon={getMailboxIcon(node.role, isExpanded)}
        title={node.name}
        value={formatCount(node.messageCount)}
        depth={depth}
        numberOfLines={1}
        trailingIcon={Ellipsis}
        // The node in a root's own row omits the children, which its actions include.
        onPress={() => onSelect(node.id === root?.id ? root : node)}
      />
    ));
    return [header, ...rowItems];
  });
  return <ItemList items={items} />;
}

function SectionRow({ section, onPress }: { section: MailboxSection; onPress?: () => void }) {
  return (
    <View style={styles.section}>
      <SectionTitle title={section.title} detail={section.detail} />
      {onPress && (
        <IconButton
          label={`${section.title}, options`}
          icon={Ellipsis}
          size={22}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
