import { router, useLocalSearchParams } from 'expo-router';

import type { Account } from '../../core/storage/accounts';
import { goBack } from '../../ui/navigation';
import { QueryView } from '../../ui/query-view';
import { CANCEL_ACTION, StackScreen } from '../../ui/screen/screen';
import type { StackHeaderProps } from '../../ui/screen/stack-header';
import { AccountNotFound } from '../accounts/account-not-found';
import { useAccounts } from '../accounts/queries';
import { useSelectionSource } from './queries';
import { SelectionForm } from './selection-form';
import { SelectionPlaceholder } from './selection-placeholder';

function showAccounts(): void {
  router.dismissTo('/accounts');
}

/** The route's `after` is set when Account Form is the previous screen. */
export function MailboxSelectionScreen() {
  const { id, after } = useLocalSearchParams<{ id: string; after?: 'add' | 'edit' }>();
  const accountsQuery = useAccounts();
  const accounts = accountsQuery.isFetchedAfterMount ? accountsQuery.data : undefined;
  const account = accounts?.find((candidate) => candidate.id === id);
  const header = {
    title: 'Choose mailboxes',
    subtitle: account && (after === 'add' ? `${account.label} · Step 2 of 2` : account.label),
    leadingAction: after ? undefined : CANCEL_ACTION,
  };

  if (account === undefined) {
    return (
      <StackScreen {...header}>
        <QueryView query={{ ...accountsQuery, data: accounts }}>
          {() => <AccountNotFound />}
        </QueryView>
      </StackScreen>
    );
  }
  return (
    <AccountSelection account={account} header={header} onFinish={after ? showAccounts : goBack} />
  );
}

interface AccountSelectionProps {
  account: Account;
  header: StackHeaderProps;
  onFinish: () => void;
}

function AccountSelection({ account, header, onFinish }: AccountSelectionProps) {
  const { data: source, error, refetch } = useSelectionSource(account.id);
  if (source === undefined) {
    return (
      <StackScreen {...header}>
        <SelectionPlaceholder account={account} error={error} onRetry={() => void refetch()} />
      </StackScreen>
    );
  }
  return <SelectionForm account={account} source={source} header={header} onFinish={onFinish} />;
}
