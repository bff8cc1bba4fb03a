import { useLocalSearchParams } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import type { Account } from '../../core/storage/accounts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/navigation';
import { MENU_ICON } from '../../ui/platform-icons';
import { QueryView } from '../../ui/query-view';
import type { HeaderAction } from '../../ui/screen/header-button';
import { createGroupItems, ItemList } from '../../ui/screen/item-list';
import { StackScreen } from '../../ui/screen/screen';
import { IS_ANDROID } from '../../ui/tokens';
import { useOverview } from '../home/queries';
import { MailboxRow, MailboxSectionRow } from './mailbox-row';
import { getRowMailbox, groupMailboxes, listVisibleRows } from './mailbox-sections';
import { MailboxSheets, type MailboxSheetRequest } from './mailbox-sheets';

const LABEL_SUFFIX = ', options';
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
    const { root } = section;
    const header = {
      key: section.key,
      type: 'section',
      render: () => (
        <MailboxSectionRow
          section={section}
          icon={MENU_ICON}
          aria-label={`${section.title}, ${section.detail ?? ''}${LABEL_SUFFIX}`}
          onPress={root && (() => onSelect(root))}
        />
      ),
    };
    const rows = listVisibleRows(section.nodes, () => true);
    const rowItems = createGroupItems(section.key, rows, (row) => (
      <MailboxRow
        row={row}
        labelSuffix={LABEL_SUFFIX}
        trailingIcon={MENU_ICON}
        onPress={() => onSelect(getRowMailbox(section, row))}
      />
    ));
    return [header, ...rowItems];
  });
  return <ItemList items={items} />;
}
