import { useMutation } from '@tanstack/react-query';

import { createAccount, updateAccount } from '../../../core/archive/accounts/edit-account';
import { getAccount, type Account, type AccountConnection } from '../../../core/storage/accounts';
import { useArchive } from '../../session/archive-context';

interface SaveRequest {
  connection: AccountConnection;
  /** Null keeps the stored secret. */
  secret: string | null;
}

/** Returns a mutation that updates `account`, or creates one, and resolves to the saved account. */
export function useSaveAccount(account: Account | null) {
  const archive = useArchive();
  return useMutation({
    async mutationFn({ connection, secret }: SaveRequest): Promise<Account> {
      if (account !== null) {
        await updateAccount(archive, account.id, connection, secret);
        return getAccount(archive.database, account.id);
      }
      if (secret === null) throw new Error('secret is null for a new account');
      return getAccount(archive.database, await createAccount(archive, connection, secret));
    },
  });
}
