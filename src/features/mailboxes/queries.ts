import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  flattenMailboxTree,
  getMailboxTree,
  type MailboxNode,
} from '../../core/archive/mailboxes/mailbox-tree';
import { useArchive } from '../session/archive-context';

export function useMailboxTree() {
  const archive = useArchive();
  return useQuery({ queryKey: ['mailboxTree'], queryFn: () => getMailboxTree(archive) });
}

/** Empty until the tree has loaded. Iterates in display order, each parent before its children. */
export function useMailboxesById(): ReadonlyMap<string, MailboxNode> {
  const tree = useMailboxTree().data;
  return useMemo(
    () => new Map(flattenMailboxTree(tree ?? []).map((mailbox) => [mailbox.id, mailbox])),
    [tree],
  );
}
