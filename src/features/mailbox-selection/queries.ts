import { skipToken, useQuery } from '@tanstack/react-query';

import type { MailboxSelection } from '../../core/archive/accounts/edit-account';
import type { Archive } from '../../core/archive/archive';
import {
  countNewMessages,
  listServerMailboxes,
  type CountedServerMailbox,
} from '../../core/archive/server/list-server-mailboxes';
import type { DateRange } from '../../core/date-range';
import { getAccount } from '../../core/storage/accounts';
import { countMessages } from '../../core/storage/messages';
import { listServerMailboxSelections } from '../../core/storage/server-mailboxes';
import { useArchive } from '../session/archive-context';
import { WITHOUT_REFRESH } from '../session/query-refresh';

/** Each visit asks the server once, and no answer outlives the screen. */
const SERVER_QUERY_OPTIONS = { ...WITHOUT_REFRESH, gcTime: 0 };

export interface SelectionSource {
  mailboxes: CountedServerMailbox[];
  savedSelection: MailboxSelection;
  archivedCount: number;
}

async function readSelectionSource(
  archive: Archive,
  accountId: string,
  signal: AbortSignal,
): Promise<SelectionSource> {
  const { database } = archive;
  const { mailboxes, selectedPaths } = await listServerMailboxes(archive, accountId, signal);
  const { selectionMode, fromDay, toDay, archiveOrder, fetchExternal, deleteAfterArchive } =
    await getAccount(database, accountId);
  const selections = await listServerMailboxSelections(database, accountId);
  const savedSelection = {
    selectionMode,
    selectedPaths,
    fromDay,
    toDay,
    archiveOrder,
    fetchExternal,
    deleteAfterArchive,
    deletionConfirmedPaths: selections
      .filter((row) => row.isDeletionConfirmed)
      .map(({ path }) => path),
  };
  return { mailboxes, savedSelection, archivedCount: await countMessages(database) };
}

export function useSelectionSource(accountId: string) {
  const archive = useArchive();
  return useQuery({
    ...SERVER_QUERY_OPTIONS,
    queryKey: ['selectionSource', accountId],
    queryFn: ({ signal }) => readSelectionSource(archive, accountId, signal),
  });
}

/** Counts the messages that no run has archived, by path. A null `dateRange` disables the query. */
export function useNewMessageCounts(
  accountId: string,
  mailboxes: readonly CountedServerMailbox[],
  dateRange: DateRange | null,
) {
  const archive = useArchive();
  return useQuery({
    ...SERVER_QUERY_OPTIONS,
    queryKey: ['newMessageCounts', accountId, dateRange],
    queryFn:
      dateRange === null
        ? skipToken
        : ({ signal }) => countNewMessages(archive, accountId, mailboxes, dateRange, signal),
  });
}
