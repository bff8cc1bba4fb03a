import { useQuery } from '@tanstack/react-query';

import { getMailboxTree } from '../../core/archive/mailboxes/mailbox-tree';
import { useArchive } from '../session/archive-context';

export function useMailboxTree() {
  const archive = useArchive();
  return useQuery({ queryKey: ['mailboxTree'], queryFn: () => getMailboxTree(archive) });
}
