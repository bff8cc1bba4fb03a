import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';

import type { AccountOverview } from '../../core/archive/accounts/account-overview';
import { getErrorText } from '../../core/errors/archive-error';
import { Banner } from '../../ui/banner';
import { formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { getErrorTone } from './account-errors';

export type AccountAction =
  'archive' | 'chooseMailboxes' | 'edit' | 'freeUpSpace' | 'archiveDeleted' | 'delete';

interface AccountActionsSheetProps {
  account: AccountOverview;
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen, because iOS presents one modal at a time. */
  onAction: (action: AccountAction) => void;
}

export function AccountActionsSheet({
  account,
  isOpen,
  onClose,
  onAction,
}: AccountActionsSheetProps) {
  const { lastErrorCode } = account;
  const chosenAction = useRef<AccountAction | null>(null);
  function chooseAction(action: AccountAction): void {
    chosenAction.current = action;
    onClose();
  }
  function reportAction(): void {
    if (chosenAction.current !== null) onAction(chosenAction.current);
    chosenAction.current = null;
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={reportAction}
      title={account.label}
      explanation={account.username}
    >
      {lastErrorCode !== null && (
        <Banner tone={getErrorTone(lastErrorCode)} {...getErrorText(lastErrorCode)} />
      )}
      <Group variant="plain">
        {account.hasSelection && (
          <ListRow
            icon={ArrowDownToLine}
            title="Archive now"
            onPress={() => chooseAction('archive')}
          />
        )}
        <ListRow
          icon={ListChecks}
          title="Choose mailboxes"
          onPress={() => chooseAction('chooseMailboxes')}
        />
        <ListRow icon={Server} title="Free up space" onPress={() => chooseAction('freeUpSpace')} />
        {account.deletedByUserCount > 0 && (
          <ListRow
            icon={RotateCcw}
            title="Archive deleted messages again…"
            subtitle={`${formatPlural(account.deletedByUserCount, 'message')} still on the server`}
            onPress={() => chooseAction('archiveDeleted')}
          />
        )}
        <ListRow icon={Pencil} title="Edit account" onPress={() => chooseAction('edit')} />
        <ListRow
          icon={Trash}
          color="danger"
          title="Delete account…"
          onPress={() => chooseAction('delete')}
        />
      </Group>
    </BottomSheet>
  );
}
