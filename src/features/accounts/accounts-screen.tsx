import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { Account } from '../../core/storage/accounts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { TabScreen } from '../../ui/screen/screen';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Footnote } from '../../ui/section';
import { ActiveRunButton } from '../runs/active-run-button';
import { useActiveRunId } from '../session/archive-context';
import { AccountItem } from './account-item';
import { DeleteAccountSheet } from './delete-account-sheet';
import { useAccountOverviews } from './queries';

const ADD_ACTION = { label: 'Add account', icon: Plus, onPress: () => router.push('/account/new') };

export function AccountsScreen() {
  const accountsQuery = useAccountOverviews();
  const activeRunId = useActiveRunId();
  const [accountToDelete, setAccountToDelete] = useState<Account | null>(null);
  return (
    <TabScreen title="Accounts" actions={accountsQuery.data?.length ? [ADD_ACTION] : []}>
      <QueryView query={accountsQuery}>
        {(accounts) =>
          accounts.length === 0 ? (
            <EmptyState
              icon={AtSign}
              title="No accounts yet"
              explanation="Add iCloud, Gmail, Exchange or any other IMAP account to keep a copy of its mail on this phone."
            >
              <Button {...ADD_ACTION} />
            </EmptyState>
          ) : (
            <ScreenScroll>
              {activeRunId !== null && <ActiveRunButton runId={activeRunId} />}
              {accounts.map((account) => (
                <AccountItem
                  key={account.id}
                  account={account}
                  onDelete={() => setAccountToDelete(account)}
                />
              ))}
              <Footnote>
                Passwords are kept in this phone’s secure storage. Deleting an account keeps its
                archived mail.
              </Footnote>
            </ScreenScroll>
          )
        }
      </QueryView>
      <DeleteAccountSheet account={accountToDelete} onClose={() => setAccountToDelete(null)} />
    </TabScreen>
  );
}
