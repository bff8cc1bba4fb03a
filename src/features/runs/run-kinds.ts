import type { RunKind } from '../../core/archive/runs/run';

interface RunKindText {
  /** Names the kind in the history. */
  name: string;
  /** Starts a phrase about work in progress: "Archiving Studio". */
  activity: string;
  /** Set if the run covers the whole archive, so that its sources are steps: "Verifying archive". */
  wholeArchiveTitle?: string;
  /** The count that measures success. */
  resultCount: 'addedCount' | 'succeededCount' | 'removedCount';
  /** Follows that count: "2,096 messages added". */
  resultVerb: string;
  /** The summary's title when that count is 0 and nothing failed. */
  emptyTitle: string;
  /** Follows the number of failures: "2 couldn’t be saved". */
  failurePhrase: string;
  /** Where the failed messages are now. */
  failureNote: string;
  sourcesTitle: string;
  /** Completes "If you cancel, …". */
  cancelNote: string;
}

const SAVED_MAIL_IS_KEPT = 'everything saved so far is kept.';
const ARCHIVE_IS_UNCHANGED = 'your archive stays as it is.';

export const RUN_KIND_TEXTS: Record<RunKind, RunKindText> = {
  sync: {
    name: 'Archive',
    activity: 'Archiving',
    resultCount: 'addedCount',
    resultVerb: 'added',
    emptyTitle: 'No new messages',
    failurePhrase: 'couldn’t be saved',
    failureNote: 'Mail that couldn’t be saved stays on the server. The next run tries it again.',
    sourcesTitle: 'Mailboxes',
    cancelNote: SAVED_MAIL_IS_KEPT,
  },
  import: {
    name: 'Import',
    activity: 'Importing',
    resultCount: 'addedCount',
    resultVerb: 'added',
    emptyTitle: 'No new messages',
    failurePhrase: 'couldn’t be imported',
    failureNote: 'Your file hasn’t been changed. Keep it, because this mail is only there.',
    sourcesTitle: 'Files',
    cancelNote: SAVED_MAIL_IS_KEPT,
  },
  export: {
    name: 'Export',
    activity: 'Exporting',
    resultCount: 'succeededCount',
    resultVerb: 'exported',
    emptyTitle: 'Nothing to export',
    failurePhrase: 'couldn’t be exported',
    failureNote: 'The exported file leaves these out.',
    sourcesTitle: 'Details',
    cancelNote: ARCHIVE_IS_UNCHANGED,
  },
  restore: {
    name: 'Restore',
    activity: 'Restoring to',
    resultCount: 'succeededCount',
    resultVerb: 'restored',
    emptyTitle: 'Nothing new to restore',
    failurePhrase: 'couldn’t be restored',
    failureNote: 'Your archive keeps its copies.',
    sourcesTitle: 'Mailboxes',
    cancelNote: ARCHIVE_IS_UNCHANGED,
  },
  serverDeletion: {
    name: 'Free up space',
    activity: 'Removing from',
    resultCount: 'removedCount',
    resultVerb: 'removed',
    emptyTitle: 'Nothing was removed',
    failurePhrase: 'couldn’t be removed',
    failureNote: 'Your archive keeps its copies.',
    sourcesTitle: 'Mailboxes',
    cancelNote: 'your archive keeps every copy.',
  },
  verify: {
    name: 'Verify',
    activity: 'Verifying',
    wholeArchiveTitle: 'Verifying archive',
    resultCount: 'succeededCount',
    resultVerb: 'verified',
    emptyTitle: 'Nothing to verify',
    failurePhrase: 'didn’t pass',
    failureNote:
      'A damaged message stays in your archive and affects no other. To repair it, restore a backup or import a file that holds it.',
    sourcesTitle: 'Checks',
    cancelNote: ARCHIVE_IS_UNCHANGED,
  },
  backup: {
    name: 'Backup',
    activity: 'Backing up',
    wholeArchiveTitle: 'Backing up archive',
    resultCount: 'succeededCount',
    resultVerb: 'prepared',
    emptyTitle: 'Backup finished',
    failurePhrase: 'couldn’t be backed up',
    failureNote: 'The backup can’t restore these. Verify archive can try to repair them.',
    sourcesTitle: 'Details',
    cancelNote: ARCHIVE_IS_UNCHANGED,
  },
  backupRestore: {
    name: 'Restore backup',
    activity: 'Restoring',
    wholeArchiveTitle: 'Restoring backup',
    resultCount: 'addedCount',
    resultVerb: 'added',
    emptyTitle: 'No new messages',
    failurePhrase: 'couldn’t be restored',
    failureNote: 'Keep your backup. It still holds what is left of these messages.',
    sourcesTitle: 'Details',
    cancelNote: SAVED_MAIL_IS_KEPT,
  },
};
