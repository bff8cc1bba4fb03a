import { sumCounts, type Run } from '../../src/core/archive/runs/run';
import { getErrorText } from '../../src/core/errors/archive-error';

/** For a command that has nothing to do, or that is not a run. */
export const EMPTY_SUMMARY = {
  state: 'completed',
  fetchedCount: 0,
  addedCount: 0,
  duplicateCount: 0,
  failedCount: 0,
  statusMessage: null,
};

export function summarizeRun({ state, errorCode, sources }: Run) {
  const { fetchedCount, addedCount, duplicateCount, failedCount } = sumCounts(sources);
  const statusCode = errorCode ?? sources.find((source) => source.errorCode)?.errorCode;
  const statusMessage = statusCode ? getErrorText(statusCode).title : null;
  return { state, fetchedCount, addedCount, duplicateCount, failedCount, statusMessage };
}
