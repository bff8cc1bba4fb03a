import { useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';

import { NotFoundState } from '../../ui/not-found-state';
import { QueryView } from '../../ui/query-view';
import { StackScreen } from '../../ui/screen/screen';
import { useRunSnapshot } from './queries';
import { RunProgressView } from './run-progress-view';
import { RunSummaryView } from './run-summary-view';

export function RunScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRunSnapshot(id);
  const snapshot = query.data;
  if (snapshot) {
    const RunView = snapshot.run.state === 'running' ? RunProgressView : RunSummaryView;
    return <RunView {...snapshot} />;
  }
  return (
    <StackScreen>
      <QueryView query={query}>
        {() => (
          <NotFoundState
            icon={History}
            title="Run not found"
            explanation="This run isn’t in your history."
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
