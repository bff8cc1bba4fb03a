import { sumCounts, type Run } from '../../src/core/archive/runs/run';
import { getErrorText } from '../../src/core/errors/archive-error';

export function summarizeRun({ state, errorCode, sources }: Run) {
  const { fetchedCount, addedCount, duplicateCount, failedCount } = sumCounts(sources);
  const statusCode = errorCode ?? sources.find((source) => source.errorCode)?.errorCode;
  const statusMessage = statusCode ? getErrorText(statusCode).title : null;
  return { state, fetchedCount, addedCount, duplicateCount, failedCount, statusMessage };
}
