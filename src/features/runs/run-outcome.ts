import { sumCounts, type Run, type RunKind, type RunSource } from '../../core/archive/runs/run';
import { getErrorText } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';
import { capitalizeText, formatCount, formatDuration, formatPlural } from '../../ui/format';
import { RUN_KIND_TEXTS } from './run-kinds';

/** `partial`: the run reached its end, but a message or a source failed. */
export type OutcomeStatus = 'success' | 'partial' | 'cancelled' | 'limitReached' | 'failed';

/** For a source that is a check, and so has no counts. */
const CHECK_TEXTS: Record<RunSource['state'], string> = {
  pending: 'Not reached',
  excluded: 'Not selected',
  running: 'Not finished',
  stopped: 'Not finished',
  completed: 'Passed',
  failed: 'Didn’t pass',
};

export function getOutcomeStatus({ state, sources }: Run): OutcomeStatus {
  if (state !== 'completed' && state !== 'running') {
    return state;
  }
  return sumCounts(sources).failedCount > 0 || countFailedSources(sources) > 0
    ? 'partial'
    : 'success';
}

/** The title and explanation of an ended run's summary. */
export function describeOutcome(run: Run): { title: string; explanation: string } {
  if (run.errorCode === null) {
    return { title: describeResult(run), explanation: explainCompletion(run) };
  }
  const { title, explanation } = getErrorText(run.errorCode);
  const { cancelNote, resultCount, resultVerb } = RUN_KIND_TEXTS[run.kind];
  if (run.state === 'limitReached') {
    return { title, explanation: explainLimit(run) };
  }
  if (run.errorCode === 'cancelled') {
    return { title, explanation: capitalizeText(cancelNote) };
  }
  const count = sumCounts(run.sources)[resultCount];
  const progressNote = count > 0 ? `\n${formatSubject(count)} ${resultVerb} before that.` : '';
  return { title, explanation: explanation + progressNote };
}

/** The outcome in a few words, such as "37 added" or "Authentication failed". */
export function summarizeRun(run: Run): string {
  const { resultCount, resultVerb } = RUN_KIND_TEXTS[run.kind];
  const counts = sumCounts(run.sources);
  const result = `${formatCount(counts[resultCount])} ${resultVerb}`;
  if (run.state === 'limitReached') {
    return `${result}, limit reached`;
  }
  const errorCode = run.errorCode ?? run.sources.find(({ state }) => state === 'failed')?.errorCode;
  const problem = [
    counts.failedCount > 0 && `${formatCount(counts.failedCount)} failed`,
    errorCode && getErrorText(errorCode).title,
  ]
    .filter(Boolean)
    .join(' · ');
  if (problem === '') {
    return result;
  }
  return counts[resultCount] > 0 ? `${result} · ${problem}` : problem;
}

/** Accounts for every message of `source`, such as "12 added · 3 duplicates · 1 failed". */
export function describeSourceCounts(kind: RunKind, source: RunSource): string {
  const { counts } = source;
  const { resultCount, resultVerb } = RUN_KIND_TEXTS[kind];
  const unreadCount = source.unit === 'messages' ? countUnreadMessages(source) : 0;
  const labelledCounts: [number, string][] = [
    [counts.addedCount, 'added'],
    [counts.succeededCount, resultCount === 'succeededCount' ? resultVerb : 'done'],
    [counts.duplicateCount, describeDuplicates(kind, counts.duplicateCount)],
    [counts.outOfRangeCount, 'outside the date range'],
    [counts.overLimitCount, 'over the limit'],
    [counts.failedCount, 'failed'],
    [counts.removedCount, 'removed from the server'],
    [counts.retainedCount, 'kept on the server'],
    [unreadCount, 'not reached'],
  ];
  const parts = labelledCounts
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${formatCount(count)} ${label}`);
  if (parts.length > 0) {
    return parts.join(' · ');
  }
  if (kind === 'verify' || kind === 'backup') {
    const isRefetch = source.accountId !== null;
    return isRefetch ? 'Nothing repaired' : CHECK_TEXTS[source.state];
  }
  return source.state === 'completed' ? 'Nothing new' : 'Not reached';
}

/** In a verification, a message that is fetched again replaces its damaged copy. */
function describeDuplicates(kind: RunKind, count: number): string {
  if (kind === 'verify') {
    return 'repaired from the server';
  }
  return count === 1 ? 'duplicate' : 'duplicates';
}

/** Adds the account's label where a run covers several accounts. */
export function getSourceName(run: Run, source: RunSource, accounts: readonly Account[]): string {
  const label = accounts.find(({ id }) => id === source.accountId)?.label;
  return run.accountId === null && label !== undefined && label !== source.name
    ? `${label} / ${source.name}`
    : source.name;
}

function describeResult(run: Run): string {
  const { resultCount, resultVerb, emptyTitle } = RUN_KIND_TEXTS[run.kind];
  const count = sumCounts(run.sources)[resultCount];
  return count === 0 && getOutcomeStatus(run) === 'success'
    ? emptyTitle
    : `${formatPlural(count, 'message')} ${resultVerb}`;
}

function explainCompletion(run: Run): string {
  const lines = [`Finished in ${formatDuration((run.endedAt ?? run.startedAt) - run.startedAt)}.`];
  const { removedCount, retainedCount } = sumCounts(run.sources);
  const warningCount = countMailboxWarnings(run.sources);
  if (countFailedSources(run.sources) > 0) {
    lines.push('Some steps had problems. See below.');
  } else if (warningCount > 0) {
    lines.push(
      `${formatPlural(warningCount, 'mailbox has', 'mailboxes have')} a warning. See below.`,
    );
  }
  if (run.kind === 'serverDeletion') {
    lines.push('Your archive keeps every copy.');
  } else if (run.kind === 'sync' && removedCount > 0) {
    const retainedNote = retainedCount > 0 ? `, and ${formatCount(retainedCount)} kept there` : '';
    lines.push(`${formatSubject(removedCount)} removed from the server${retainedNote}.`);
  } else if (run.kind === 'sync') {
    lines.push('Nothing was deleted from the server.');
  }
  return lines.join('\n');
}

function explainLimit({ kind, sources }: Run): string {
  const { addedCount, overLimitCount } = sumCounts(sources);
  const added = `${formatSubject(addedCount)} added.`;
  if (kind === 'import') {
    return `${added} The rest of the ${sources.length > 1 ? 'files' : 'file'} was not imported.`;
  }
  if (kind === 'backupRestore') {
    return `${added} The rest of the backup was not restored.`;
  }
  return overLimitCount > 1
    ? `${added} The other ${formatCount(overLimitCount)} are still on the server, untouched.`
    : `${added} The rest is still on the server, untouched.`;
}

function countUnreadMessages({ state, totalAmount, completedAmount, counts }: RunSource): number {
  return state === 'completed' ? 0 : totalAmount - completedAmount - counts.overLimitCount;
}

function countFailedSources(sources: readonly RunSource[]): number {
  return sources.filter(({ state }) => state === 'failed').length;
}

/** Such as a mailbox of which the server shows only a part. Its row may be far down the summary. */
function countMailboxWarnings(sources: readonly RunSource[]): number {
  return sources.filter(({ accountId, errorCode }) => accountId !== null && errorCode !== null)
    .length;
}

/** "1 was", "3,518 were" */
function formatSubject(count: number): string {
  return formatPlural(count, 'was', 'were');
}
