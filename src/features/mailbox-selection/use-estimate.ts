import type { MailboxSelection } from '../../core/archive/accounts/edit-account';
import type { CountedServerMailbox } from '../../core/archive/server/list-server-mailboxes';
import {
  estimateNewMessageCount,
  getIncludedMailboxes,
} from '../../core/archive/server/mailbox-selection';
import { useNewMessageCounts } from './queries';

export type Estimate =
  | { state: 'noMailboxes' | 'invalidRange' | 'counting' }
  | { state: 'failed'; retry: () => void }
  | { state: 'counted'; newCount: number };

/** Estimates the messages that a run with `selection` would add. */
export function useEstimate(
  accountId: string,
  mailboxes: readonly CountedServerMailbox[],
  selection: MailboxSelection,
  isRangeValid: boolean,
) {
  const { fromDay, toDay } = selection;
  const query = useNewMessageCounts(accountId, mailboxes, isRangeValid ? { fromDay, toDay } : null);
  const includedMailboxes = getIncludedMailboxes(mailboxes, selection);

  function getEstimate(): Estimate {
    if (includedMailboxes.length === 0) return { state: 'noMailboxes' };
    if (!isRangeValid) return { state: 'invalidRange' };
    if (query.isError) return { state: 'failed', retry: () => void query.refetch() };
    if (query.data === undefined) return { state: 'counting' };
    return {
      state: 'counted',
      newCount: estimateNewMessageCount(mailboxes, query.data, selection),
    };
  }

  return {
    estimate: getEstimate(),
    /** An upper bound that is known before the count has finished. */
    maxNewCount: includedMailboxes.reduce((sum, { messageCount }) => sum + (messageCount ?? 0), 0),
    /** Returns the estimate for `selectedPaths` alone, or null while it is unknown. */
    countNewMessages: (selectedPaths: readonly string[]) =>
      query.data === undefined
        ? null
        : estimateNewMessageCount(mailboxes, query.data, {
            selectionMode: 'include',
            selectedPaths,
          }),
  };
}
