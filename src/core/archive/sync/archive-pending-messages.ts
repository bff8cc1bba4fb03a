import { countMessages } from '../../storage/messages';
import type { Archive } from '../archive';
import { processMailbox } from './account-run';
import {
  groupCopies,
  separateLikelyDuplicates,
  sortByArchiveOrder,
  type MessageCopies,
} from './archive-order';
import { MailboxDownload } from './download-messages';
import { linkGmailCopies } from './link-gmail-copies';
import { storeMessages } from './store-messages';
import type { AccountRun, MailboxPlan, PendingMessage } from './types';

async function getRemainingCapacity({ database, settings }: Archive): Promise<number> {
  return Math.max(0, settings.messageLimit - (await countMessages(database)));
}

/** Archives `groups` one mailbox after another. Resolves to false at the message limit. */
async function archiveRound(
  accountRun: AccountRun,
  mailboxes: readonly MailboxPlan[],
  groups: readonly MessageCopies[],
): Promise<boolean> {
  const messagesByMailbox = new Map(mailboxes.map((mailbox) => [mailbox, [] as PendingMessage[]]));
  for (const message of groups.flat()) messagesByMailbox.get(message.mailbox)?.push(message);

  const queue = [...messagesByMailbox].filter(
    ([mailbox, messages]) => messages.length > 0 && mailbox.source.state !== 'failed',
  );
  const prefetches = new Map<MailboxPlan, MailboxDownload>();
  function prefetchMailbox(index: number): void {
    const [mailbox, messages = []] = queue[index] ?? [];
    // Which Gmail messages need a download is known only once the previous mailbox is stored.
    if (mailbox && messages.every(({ gmailMessageId }) => gmailMessageId === null)) {
      prefetches.set(mailbox, new MailboxDownload(accountRun, mailbox, messages));
    }
  }

  try {
    for (const [index, [mailbox, messages]] of queue.entries()) {
      await processMailbox(accountRun, mailbox.source, async () => {
        const download =
          prefetches.get(mailbox) ??
          new MailboxDownload(
            accountRun,
            mailbox,
            await linkGmailCopies(accountRun, mailbox, messages),
          );
        await storeMessages(accountRun, download, () => prefetchMailbox(index + 1));
      });
      if (mailbox.source.errorCode === 'limitReached') return false;
    }
    return true;
  } finally {
    for (const download of prefetches.values()) await download.waitUntilIdle();
  }
}

/** A Gmail message that is over the limit counts once, in the mailbox that would have held it. */
function countOverLimit(mailboxes: readonly MailboxPlan[], groups: readonly MessageCopies[]): void {
  const unfinishedSources = mailboxes
    .map(({ source }) => source)
    .filter(({ state }) => state === 'pending' || state === 'stopped');
  for (const { mailbox } of groups.flatMap((copies) => copies.slice(1))) {
    if (mailbox.source.state === 'pending') mailbox.source.totalAmount -= 1;
  }
  for (const source of unfinishedSources) {
    source.counts.overLimitCount = source.totalAmount - source.completedAmount;
    source.state = source.counts.overLimitCount > 0 ? 'stopped' : 'completed';
  }
}

/**
 * Archives `messages`. If they exceed the remaining capacity, each round takes as many as still
 * fit in the account's order, because duplicates turn out to need no capacity.
 */
export async function archivePendingMessages(
  accountRun: AccountRun,
  messages: readonly PendingMessage[],
): Promise<void> {
  const mailboxes = [...new Set(messages.map(({ mailbox }) => mailbox))];
  let groups = groupCopies(messages);
  if (groups.length > (await getRemainingCapacity(accountRun.archive))) {
    // These go first, or a full archive that lost its locations would never record them again.
    const { likelyDuplicates, otherGroups } = await separateLikelyDuplicates(accountRun, groups);
    if (!(await archiveRound(accountRun, mailboxes, likelyDuplicates))) {
      countOverLimit(mailboxes, groups);
      return;
    }
    groups = otherGroups;
    sortByArchiveOrder(groups, accountRun.account.archiveOrder);
  }

  for (let offset = 0; offset < groups.length;) {
    const capacity = await getRemainingCapacity(accountRun.archive);
    // A full archive still accepts duplicates, up to the first new message.
    const round = groups.slice(offset, capacity > 0 ? offset + capacity : undefined);
    if (!(await archiveRound(accountRun, mailboxes, round))) {
      countOverLimit(mailboxes, round);
      return;
    }
    offset += round.length;
  }
}
