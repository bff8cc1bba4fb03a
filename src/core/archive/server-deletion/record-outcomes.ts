import { createDeletionUpdate } from '../../storage/server-deletions';
import { createLocationRemoval, createPresenceUpdate } from '../../storage/server-locations';
import { FINAL_REASONS } from './retention-rules';
import type { DeletionOutcome, DeletionOutcomes, MailboxDeletion } from './types';

/** Counts a batch's outcomes on `source`, and commits them with the locations' new states. */
export async function recordOutcomes(
  { run, account, mailbox, source }: MailboxDeletion,
  outcomes: DeletionOutcomes,
): Promise<void> {
  for (const [{ message }, outcome] of outcomes) {
    if (outcome === 'removed') {
      source.counts.removedCount += 1;
    } else if (outcome !== 'absent') {
      const { subject, id: messageId } = message;
      run.addIssue(source, 'retained', { errorCode: outcome, subject, messageId });
    }
  }

  const listCopies = (...expectedOutcomes: DeletionOutcome[]) =>
    [...outcomes].filter(([, outcome]) => expectedOutcomes.includes(outcome)).map(([copy]) => copy);
  const listUids = (outcome: DeletionOutcome) => listCopies(outcome).map(({ uid }) => uid);
  // Elsewhere an absent copy stays pending, because Yahoo hides old messages and shows them again.
  const absentGmailCopies = listCopies('absent').filter(({ gmailMessageId }) => gmailMessageId);
  const cancelledCopies = [...listCopies(...FINAL_REASONS), ...absentGmailCopies];
  await run.commit([
    ...createDeletionUpdate(account.id, listCopies('removed'), 'deleted'),
    ...createDeletionUpdate(account.id, cancelledCopies, 'cancelled'),
    createPresenceUpdate(mailbox.selection.id, listUids('absent'), false),
    // Without its location, the next sync fetches the changed message.
    createLocationRemoval(mailbox.selection.id, listUids('serverCopyChanged')),
  ]);
}
