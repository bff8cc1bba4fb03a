import { Button } from '../../ui/button';
import { formatPercent } from '../../ui/format';
import { useRunSnapshot } from './queries';
import { RUN_KIND_TEXTS } from './run-kinds';
import { computeProgress } from './run-progress';
import { showRun } from './start-run';

/** Leads back to Run Progress. */
export function ActiveRunButton({ runId }: { runId: string }) {
  const run = useRunSnapshot(runId).data?.run;
  const status = run
    ? `${RUN_KIND_TEXTS[run.kind].activity} ${formatPercent(computeProgress(run).ratio)} · `
    : '';
  return <Button label={`${status}Show progress`} isCompact onPress={() => showRun(runId)} />;
}
