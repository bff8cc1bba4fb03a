import { sumCounts, type Run, type RunPhase } from '../../core/archive/runs/run';
import { formatDuration } from '../../ui/format';
import { RUN_KIND_TEXTS } from './run-kinds';

/** An earlier rate is dominated by connecting and scanning. */
const MIN_ESTIMATE_ELAPSED_MS = 3000;
const MIN_ESTIMATE_RATIO = 0.02;
const MINUTE_MS = 60_000;
const MIN_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 2000;

const PHASE_TEXTS: Record<RunPhase, string> = {
  connecting: 'Connecting…',
  deletingFromServer: 'Removing verified mail from the server…',
  fetchingExternalContent: 'Downloading external images…',
  checkingBackup: 'Checking the backup…',
  saving: 'Finishing…',
};

interface RunProgress {
  /** From 0 to 1. */
  ratio: number;
  completedCount: number;
  /** Null while unknown. The number of messages in a file is known only at its end. */
  totalCount: number | null;
}

export function computeProgress({ sources }: Run): RunProgress {
  let completedAmount = 0;
  let totalAmount = 0;
  for (const source of sources) {
    completedAmount += source.completedAmount;
    totalAmount += source.totalAmount;
  }
  const ratio = totalAmount === 0 ? 0 : Math.min(1, completedAmount / totalAmount);
  if (sources.some((source) => source.unit === 'bytes')) {
    const { fetchedCount, outOfRangeCount, succeededCount } = sumCounts(sources);
    const completedCount = fetchedCount + outOfRangeCount + succeededCount;
    return { ratio, completedCount, totalCount: null };
  }
  return { ratio, completedCount: completedAmount, totalCount: totalAmount || null };
}

/** Returns null until the rate is meaningful. */
export function describeTimeLeft(ratio: number, elapsedMs: number): string | null {
  if (elapsedMs < MIN_ESTIMATE_ELAPSED_MS || ratio < MIN_ESTIMATE_RATIO || ratio === 1) {
    return null;
  }
  const remainingMs = (elapsedMs * (1 - ratio)) / ratio;
  return remainingMs < MINUTE_MS
    ? 'Less than a minute left'
    : `About ${formatDuration(remainingMs)} left`;
}

/** Says what the run is doing at this moment. */
export function describeStep({ kind, phase, sources }: Run): string {
  const source = sources.find(({ state }) => state === 'running');
  // The phase lasts until every mailbox has been scanned, which takes minutes on a large account.
  if (phase === 'connecting' && source !== undefined) {
    return 'Looking for new mail…';
  }
  if (phase !== null) {
    return PHASE_TEXTS[phase];
  }
  if (source === undefined) {
    return 'Getting ready…';
  }
  const { activity, wholeArchiveTitle } = RUN_KIND_TEXTS[kind];
  const isStep = wholeArchiveTitle !== undefined && !source.accountId;
  return `Now ${activity.toLowerCase()} ${isStep ? source.name.toLowerCase() : source.name}`;
}

/** "Archiving Studio" */
export function describeActivity({ kind, title }: Run): string {
  const { activity, wholeArchiveTitle } = RUN_KIND_TEXTS[kind];
  return wholeArchiveTitle ?? `${activity} ${title}`;
}

/** A run shares the JS thread with its progress screen, which gets about a fifth of the time. */
export function getPollDelay(renderDurationMs: number): number {
  return Math.min(Math.max(4 * renderDurationMs, MIN_POLL_DELAY_MS), MAX_POLL_DELAY_MS);
}
