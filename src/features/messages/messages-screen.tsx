import { useLocalSearchParams } from 'expo-router';
import Mails from 'lucide-react-native/icons/mails';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/navigation';
import { createYearRange } from './filters';
import { MessageListView } from './message-list-view';

/** `runId` and `fromAddress` fix the list's scope. `year` and `mailboxId` preset its chips. */
type RouteParameters = Partial<Record<'runId' | 'fromAddress' | 'year' | 'mailboxId', string>>;

export function MessagesScreen() {
  const { runId, fromAddress, year, mailboxId } = useLocalSearchParams<RouteParameters>();
  const dateRange = year && /^\d{1,4}$/.test(year) ? createYearRange(Number(year)) : undefined;
  return (
    <MessageListView
      title={getTitle({ runId, fromAddress })}
      scope={{ runId, fromAddress: fromAddress?.toLowerCase() }}
      initialFilters={{ dateRange, mailboxId }}
      emptyState={
        <EmptyState
          icon={Mails}
          title="No messages here"
          explanation="These messages are no longer in your archive."
        >
          <Button label="Go back" variant="tonal" onPress={goBack} />
        </EmptyState>
      }
    />
  );
}

function getTitle({ runId, fromAddress }: RouteParameters): string {
  if (runId !== undefined) return 'New messages';
  return fromAddress === undefined ? 'All mail' : fromAddress || 'Unknown sender';
}
