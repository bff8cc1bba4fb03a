import { skipToken, useQuery } from '@tanstack/react-query';

import { assertOnline } from '../../core/archive/server/assert-online';
import { listServerMailboxes } from '../../core/archive/server/list-server-mailboxes';
import { getMessages } from '../../core/storage/messages';
import { useArchive } from '../session/archive-context';
import { WITHOUT_REFRESH } from '../session/query-refresh';

/** The account's server mailboxes that can take mail. */
export function useDestinations(accountId: string) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['restoreDestinations', accountId],
    async queryFn({ signal }) {
      await assertOnline(archive.ports.network);
      const { mailboxes } = await listServerMailboxes(archive, accountId, signal);
      return mailboxes.filter(({ isSelectable, isNonMail }) => isSelectable && !isNonMail);
    },
    gcTime: 0,
    ...WITHOUT_REFRESH,
  });
}

/** The account that a message was archived from, which is the likeliest destination. */
export function useSourceAccountId(messageId: number | undefined) {
  const { database } = useArchive();
  return useQuery({
    queryKey: ['restoreSourceAccount', messageId],
    queryFn:
      messageId === undefined
        ? skipToken
        : async () => (await getMessages(database, [messageId]))[0]?.accountId ?? null,
    ...WITHOUT_REFRESH,
  });
}
