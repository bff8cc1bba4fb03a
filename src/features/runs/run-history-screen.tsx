import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';

import type { Run } from '../../core/archive/runs/run';
import { toDay } from '../../core/date-range';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatDay, formatTime } from '../../ui/format-date';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { createGroupItems, ItemList, type ListItem } from '../../ui/screen/item-list';
import { StackScreen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { TONES } from '../../ui/tokens';
import { OUTCOME_ICONS } from './outcome-icons';
import { useRunHistory } from './queries';
import { RUN_KIND_TEXTS } from './run-kinds';
import { getOutcomeStatus, summarizeRun } from './run-outcome';
import { showRun } from './start-run';

export function RunHistoryScreen() {
  const query = useRunHistory();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <StackScreen title="Run history">
      <QueryView query={query}>
        {(runs) =>
          runs.length === 0 ? (
            <EmptyState
              icon={History}
              title="No runs yet"
              explanation="Each time you archive, import or export, what happened to every message is recorded here."
            >
              <Button label="Go to Archive" variant="tonal" onPress={() => router.dismissTo('/')} />
            </EmptyState>
          ) : (
            <ItemList items={createHistoryItems(runs)} onEndReached={loadNextPage} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}

function createHistoryItems(runs: Run[]): ListItem[] {
  const runsByDay = new Map<string, Run[]>();
  for (const run of runs) {
    const day = toDay(run.startedAt);
    const dayRuns = runsByDay.get(day) ?? [];
    runsByDay.set(day, dayRuns);
    dayRuns.push(run);
  }
  return [...runsByDay].flatMap(([day, dayRuns]) => [
    { key: day, type: 'day', render: () => <SectionHeader title={formatDay(day)} /> },
    ...createGroupItems(day, dayRuns, (run) => <RunRow run={run} />),
  ]);
}

function RunRow({ run }: { run: Run }) {
  const isRunning = run.state === 'running';
  const { icon, tone } = OUTCOME_ICONS[getOutcomeStatus(run)];
  return (
    <ListRow
      title={run.title}
      subtitle={`${RUN_KIND_TEXTS[run.kind].name} · ${isRunning ? 'In progress' : summarizeRun(run)}`}
      value={formatTime(run.startedAt)}
      numberOfLines={3}
      leading={isRunning ? <Spinner /> : <Icon icon={icon} color={TONES[tone].foreground} />}
      hasChevron
      onPress={() => showRun(run.id)}
    />
  );
}
