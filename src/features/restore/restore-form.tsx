import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';

import { formatMailboxName } from '../../core/archive/server/server-mailbox';
import type { Account } from '../../core/storage/accounts';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { AccountRadioRows } from '../accounts/account-radio-rows';
import { INBOX, type Destination } from './destination';

interface RestoreFormProps {
  accounts: Account[];
  accountId: string;
  destination: Destination;
  isDisabled: boolean;
  onSelectAccount: (accountId: string) => void;
  onChooseMailbox: () => void;
}

export function RestoreForm(props: RestoreFormProps) {
  const { accounts, accountId, destination, isDisabled } = props;
  return (
    <Group variant="plain">
      <View role="radiogroup" aria-label="Account">
        <AccountRadioRows
          accounts={accounts}
          selectedId={accountId}
          isDisabled={isDisabled}
          onSelect={props.onSelectAccount}
        />
      </View>
      <ListRow
        icon={destination.path === INBOX.path ? Inbox : Folder}
        title="Mailbox"
        value={formatMailboxName(destination)}
        trailingIcon={ChevronsUpDown}
        isDisabled={isDisabled}
        onPress={props.onChooseMailbox}
      />
    </Group>
  );
}
