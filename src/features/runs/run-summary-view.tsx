import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { sumCounts, type Run } from '../../core/archive/runs/run';
import { useAnnouncement } from '../../ui/announce';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { StatusHeading } from '../../ui/empty-state';
import { capitalizeText } from '../../ui/format';
import { formatRecentTime } from '../../ui/format-date';
import { Group, GroupContent } from '../../ui/group';
import { goBack } from '../../ui/navigation';
import { QueryView } from '../../ui/query-view';
import { ItemList } from '../../ui/screen/item-list';
import { StackScreen } from '../../ui/screen/screen';
import { Footnote } from '../../ui/section';
import { SPACING } from '../../ui/tokens';
import { LabelledUsageBar } from '../../ui/usage-bar';
import { useArchive } from '../session/archive-context';
import { CountGrid } from './count-grid';
import { OUTCOME_ICONS } from './outcome-icons';
import { useRunDetails, type RunDetails, type RunSnapshot } from './queries';
import { RUN_KIND_TEXTS } from './run-kinds';
import { describeOutcome, getOutcomeStatus } from './run-outcome';
import { createSummaryItems } from './summary-items';
import { useRetry } from './use-retry';

export function RunSummaryView({ run, time }: RunSnapshot) {
  const detailsQuery = useRunDetails(run.id);
  const details = detailsQuery.data;
  const retry = useRetry(run, details?.accounts ?? []);

  const isUnfinished =
    run.state === 'failed' ||
    run.state === 'cancelled' ||
    run.sources.some(({ state }) => state === 'failed');
  const footerRetry = isUnfinished ? retry.action : undefined;

  function showNewMessages() {
    router.push(`/messages?runId=${run.id}`);
  }

  const footer = (
    <>
      {retry.error !== null && <ErrorBanner error={retry.error} />}
      {!footerRetry && details !== undefined && details.remainingAddedCount > 0 && (
        <Button label="View new messages" variant="text" isCompact onPress={showNewMessages} />
      )}
      {footerRetry && <Button {...footerRetry} variant="tonal" />}
      <Button label="Done" onPress={goBack} />
    </>
  );
  return (
    <StackScreen
      title={run.title}
      subtitle={`${RUN_KIND_TEXTS[run.kind].name} · ${capitalizeText(formatRecentTime(run.startedAt, time))}`}
      leadingAction={null}
      footer={footer}
    >
      <QueryView query={detailsQuery}>
        {(loadedDetails) => (
          <ItemList
            items={createSummaryItems(run, loadedDetails, footerRetry ? undefined : retry.action)}
            ListHeaderComponent={<SummaryHeader run={run} details={loadedDetails} />}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

function SummaryHeader({ run, details }: { run: Run; details: RunDetails }) {
  const { messageLimit } = useArchive().settings;
  const { title, explanation } = describeOutcome(run);
  // Zeros would only distract from the reason why a run could not begin.
  const hasCounts =
    run.state !== 'failed' || Object.values(sumCounts(run.sources)).some((count) => count > 0);
  const status = getOutcomeStatus(run);
  const { icon, tone } = OUTCOME_ICONS[status];
  useAnnouncement(`${title}. ${explanation}`);
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <StatusHeading
          icon={status === 'success' ? Check : icon}
          tone={tone}
          title={title}
          explanation={explanation}
        />
      </View>
      {hasCounts && <CountGrid run={run} />}
      {run.kind === 'sync' && sumCounts(run.sources).duplicateCount > 0 && (
        <Footnote>
          Duplicates were already in your archive. A message in several mailboxes or labels is saved
          once.
        </Footnote>
      )}
      {hasCounts && RUN_KIND_TEXTS[run.kind].resultCount === 'addedCount' && (
        <Group>
          <GroupContent>
            <LabelledUsageBar
              label="Archive"
              messageCount={details.messageCount}
              messageLimit={messageLimit}
              addedCount={details.remainingAddedCount}
            />
          </GroupContent>
        </Group>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  heading: { paddingVertical: SPACING.xs },
});
