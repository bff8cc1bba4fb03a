import { useQuery } from '@tanstack/react-query';

import { listAccountOverviews } from '../../core/archive/accounts/account-overview';
import { useArchive } from '../session/archive-context';

export function useAccountOverviews() {
  const { database } = useArchive();
  return useQuery({
    queryKey: ['account-overviews'],
    queryFn: () => listAccountOverviews(database),
  });
}
