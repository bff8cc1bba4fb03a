import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '../../../ui/query-view';
import { CANCEL_ACTION, StackScreen } from '../../../ui/screen/screen';
import { AccountNotFound } from '../account-not-found';
import { useAccounts } from '../queries';
import { AccountForm } from './account-form';

/** Edits the account that the route's `id` names, or adds one if the route has none. */
export function AccountFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const accountsQuery = useAccounts();
  const accounts = accountsQuery.isFetchedAfterMount ? accountsQuery.data : undefined;
  const account = id === undefined ? null : accounts?.find((candidate) => candidate.id === id);

  if (accounts === undefined || account === undefined) {
    return (
      <StackScreen
        background="surface"
        title={id === undefined ? 'Add account' : 'Edit account'}
        leadingAction={CANCEL_ACTION}
      >
        <QueryView query={{ ...accountsQuery, data: accounts }}>
          {() => <AccountNotFound />}
        </QueryView>
      </StackScreen>
    );
  }
  return <AccountForm initialAccount={account} accounts={accounts} />;
}
