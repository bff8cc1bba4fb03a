import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';

import type { AccountOverview } from '../../core/archive/accounts/account-overview';
import { getErrorText } from '../../core/errors/archive-error';
import { Banner } from '../../ui/banner';
import { formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { useDeferredSelection } from '../../ui/sheet/use-deferred-selection';
import { getErrorTone } from './account-errors';

export type AccountAction =
  'archive' | 'chooseMailboxes' | 'edit' | 'freeUpSpace' | 'archiveDeleted' | 'delete';

interface AccountActionsSheetProps {
  account: AccountOverview;
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onAction: (action: AccountAction) => void;
}

export function AccountActionsSheet({
  account,
  isOpen,
  onClose,
  onAction,
}: AccountActionsSheetProps) {
  const { lastErrorCode } = account;
  const { selectValue: selectAction, onClosed } = useDeferredSelection(onClose, onAction);

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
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
            onPress={() => selectAction('archive')}
          />
        )}
        <ListRow
          icon={ListChecks}
          title="Choose mailboxes"
          onPress={() => selectAction('chooseMailboxes')}
        />
        <ListRow icon={Server} title="Free up space" onPress={() => selectAction('freeUpSpace')} />
        {account.deletedByUserCount > 0 && (
          <ListRow
            icon={RotateCcw}
            title="Archive deleted messages again…"
            subtitle={`${formatPlural(account.deletedByUserCount, 'message')} still on the server`}
            onPress={() => selectAction('archiveDeleted')}
          />
        )}
        <ListRow icon={Pencil} title="Edit account" onPress={() => selectAction('edit')} />
        <ListRow
          icon={Trash}
          color="danger"
          title="Delete account…"
          onPress={() => selectAction('delete')}
        />
      </Group>
    </BottomSheet>
  );
}
