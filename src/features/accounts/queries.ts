import { useQuery } from '@tanstack/react-query';

import { listAccountOverviews } from '../../core/archive/accounts/account-overview';
import { listAccounts } from '../../core/storage/accounts';
import { useArchive } from '../session/archive-context';

export function useAccountOverviews() {
  const { database } = useArchive();
  return useQuery({
    queryKey: ['accountOverviews'],
    queryFn: () => listAccountOverviews(database),
  });
}

export function useAccounts() {
  const { database } = useArchive();
  return useQuery({ queryKey: ['accounts'], queryFn: () => listAccounts(database) });
}
