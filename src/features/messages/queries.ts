import {
  keepPreviousData,
  queryOptions,
  skipToken,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { resolveScope, type ExportScope } from '../../core/archive/export/export-plan';
import type { Database } from '../../core/ports/database';
import {
  getSearchResults,
  searchMessageIds,
  type SearchRequest,
} from '../../core/search/search-messages';
import { listMessageDates } from '../../core/storage/message-dates';
import { findCommonMailboxId, getMessageTotals } from '../../core/storage/messages';
import { useArchive } from '../session/archive-context';
import { groupDates, type Period } from './periods';

const PAGE_SIZE = 25;
const PREFETCH_DISTANCE = Math.floor(PAGE_SIZE / 2);
const PAGE_CACHE_DURATION_MS = 30_000;

/** Every match of a request, without the rows, which load by page as they scroll into view. */
export interface Listing {
  request: SearchRequest;
  messageIds: number[];
  /** Empty for the results of a typed query, which have no month headers. */
  months: Period[];
}

async function readListing(database: Database, request: SearchRequest): Promise<Listing> {
  if (request.query !== '') {
    return { request, messageIds: await searchMessageIds(database, request), months: [] };
  }
  const { messageIds, dates } = await listMessageDates(database, request.filter);
  return { request, messageIds, months: groupDates(dates, 'month') };
}

/** Returns the query of the page that holds `messageIndex`. */
function createPageQuery(database: Database, listing: Listing, messageIndex: number) {
  const offset = messageIndex - (messageIndex % PAGE_SIZE);
  const messageIds = listing.messageIds.slice(offset, offset + PAGE_SIZE);
  const { query } = listing.request;
  return queryOptions({
    queryKey: ['messagePage', query, messageIds],
    queryFn: () => getSearchResults(database, query, messageIds),
    staleTime: Infinity,
    gcTime: PAGE_CACHE_DURATION_MS,
  });
}

/**
 * Keeps the previous listing until the next one and its first page have both loaded. Resolves to
 * null for a null `request`.
 */
export function useListing(request: SearchRequest | null) {
  const { database } = useArchive();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['listing', request],
    async queryFn({ signal }) {
      const listing = request && (await readListing(database, request));
      if (listing && !signal.aborted) {
        await queryClient.query(createPageQuery(database, listing, 0));
      }
      return listing;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Loads the page of one row, and the next page when the row is in the second half of its own. */
export function useMessageRow(listing: Listing, messageIndex: number) {
  const { database } = useArchive();
  // A deletion shifts the pages, and the previous page still holds this row's message.
  const { data, isError, refetch } = useQuery({
    ...createPageQuery(database, listing, messageIndex),
    placeholderData: keepPreviousData,
  });
  const lookaheadIndex = Math.min(messageIndex + PREFETCH_DISTANCE, listing.messageIds.length - 1);
  usePrefetchQuery(createPageQuery(database, listing, lookaheadIndex));
  const messageId = listing.messageIds[messageIndex];
  return { result: data?.find(({ message }) => message.id === messageId), isError, refetch };
}

async function readMatchDates(database: Database, request: SearchRequest): Promise<number[]> {
  const messageIds = await searchMessageIds(database, request);
  return (await listMessageDates(database, { messageIds })).dates;
}

/** Resolves to the date of every match, newest first. */
export function useMatchDates(request: SearchRequest | null) {
  const { database } = useArchive();
  return useQuery({
    queryKey: ['matchDates', request],
    queryFn: request ? () => readMatchDates(database, request) : skipToken,
    gcTime: 0,
  });
}

/** Keeps the previous count while the next loads, so that typing does not move the layout. */
export function useMatchCount(request: SearchRequest | null) {
  const { database } = useArchive();
  return useQuery({
    queryKey: ['matchCount', request],
    queryFn: request ? async () => (await searchMessageIds(database, request)).length : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useSelectionSize(messageIds: readonly number[]) {
  const { database } = useArchive();
  return useQuery({
    queryKey: ['selectionSize', messageIds],
    queryFn: async () => (await getMessageTotals(database, { messageIds })).sizeBytes,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Resolves to the mailbox that holds all of `messageIds`, or null if they are in several. */
export function useCommonMailboxId(messageIds: readonly number[] | null) {
  const { database } = useArchive();
  return useQuery({
    queryKey: ['commonMailboxId', messageIds],
    queryFn: messageIds ? () => findCommonMailboxId(database, messageIds) : skipToken,
    gcTime: 0,
  });
}

/** A mailbox's totals include its descendants. `isPaused` keeps the last totals. */
export function useScopeTotals(scope: ExportScope | null, isPaused = false) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['scopeTotals', scope],
    queryFn: scope
      ? async () => getMessageTotals(archive.database, (await resolveScope(archive, scope)).filter)
      : skipToken,
    enabled: !isPaused,
    gcTime: 0,
  });
}
