import { useQuery } from '@tanstack/react-query';

import type { Archive } from '../../core/archive/archive';
import { getMailboxTree, type MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import type { Run } from '../../core/archive/runs/run';
import { listAccounts, type Account } from '../../core/storage/accounts';
import { countMessages } from '../../core/storage/messages';
import { useArchive } from '../session/archive-context';

export interface Overview {
  messageCount: number;
  mailboxTree: MailboxNode[];
  accounts: Account[];
  /** The latest run of a kind that adds mail. */
  lastRun: Run | null;
}

async function readOverview(archive: Archive): Promise<Overview> {
  const [messageCount, mailboxTree, accounts, [lastRun = null]] = await Promise.all([
    countMessages(archive.database),
    getMailboxTree(archive),
    listAccounts(archive.database),
    archive.runs.listRuns({ kinds: ['sync', 'import', 'backupRestore'], limit: 1 }),
  ]);
  return { messageCount, mailboxTree, accounts, lastRun };
}

export function useOverview() {
  const archive = useArchive();
  return useQuery({ queryKey: ['overview'], queryFn: () => readOverview(archive) });
}
