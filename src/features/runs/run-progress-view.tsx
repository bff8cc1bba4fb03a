import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement, useProgressAnnouncement } from '../../ui/announce';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { formatCount, formatCountdown, formatPercent, formatPlural } from '../../ui/format';
import { Figure, Panel } from '../../ui/panel';
import { ProgressBar } from '../../ui/progress-bar';
import { createGroupItems, createItem, ItemList } from '../../ui/screen/item-list';
import { StackScreen } from '../../ui/screen/screen';
import { Footnote, SectionHeader } from '../../ui/section';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useAccounts } from '../accounts/queries';
import { useArchive } from '../session/archive-context';
import { CountGrid } from './count-grid';
import type { RunSnapshot } from './queries';
import { RUN_KIND_TEXTS } from './run-kinds';
import { getSourceName } from './run-outcome';
import { computeProgress, describeActivity, describeStep, describeTimeLeft } from './run-progress';
import { SourceProgressRow } from './source-rows';

export function RunProgressView({ run, time }: RunSnapshot) {
  const { runs } = useArchive();
  const { isLargeText } = useTheme();
  const accounts = useAccounts().data ?? [];
  const [isCancelling, setIsCancelling] = useState(false);
  const { sourcesTitle, cancelNote } = RUN_KIND_TEXTS[run.kind];
  const waitMs = run.waitUntil === null ? 0 : run.waitUntil - time;
  useAnnouncement(waitMs > 0 ? 'The server asked for a pause' : null);

  function cancelRun() {
    setIsCancelling(true);
    runs.cancelActiveRun();
  }

  const note = (
    <Footnote isCentered>
      Keep Email Archive open until this finishes. If you cancel, {cancelNote}
    </Footnote>
  );
  // A mailbox with nothing new would only push the others out of view.
  const sources = run.sources
    .filter(({ state }) => state !== 'excluded')
    .filter(
      ({ state, totalAmount }) => run.kind === 'verify' || state !== 'completed' || totalAmount > 0,
    );
  const sourceItems = [
    createItem('sources-header', <SectionHeader title={sourcesTitle} />),
    ...createGroupItems('sources', sources, (source) => (
      <SourceProgressRow name={getSourceName(run, source, accounts)} source={source} />
    )),
  ];
  return (
    <StackScreen
      title={describeActivity(run)}
      footer={
        <>
          {!isLargeText && note}
          <Button label="Cancel" variant="neutral" isBusy={isCancelling} onPress={cancelRun} />
        </>
      }
    >
      <ItemList
        items={sources.length > 0 ? sourceItems : []}
        ListHeaderComponent={
          <View style={styles.header}>
            <ProgressPanel run={run} time={time} />
            {waitMs > 0 && (
              <Banner
                tone="warning"
                icon={Hourglass}
                title="The server asked for a pause"
                explanation={`Continuing in ${formatCountdown(waitMs)}.`}
              />
            )}
            <CountGrid run={run} />
            {isLargeText && note}
          </View>
        }
      />
    </StackScreen>
  );
}

function ProgressPanel({ run, time }: RunSnapshot) {
  const { ratio, completedCount, totalCount } = computeProgress(run);
  const value = formatCount(completedCount);
  const caption =
    totalCount === null ? 'messages so far' : `of ${formatPlural(totalCount, 'message')}`;
  useProgressAnnouncement(ratio);

  return (
    <Panel>
      <Text variant="subhead" color="textSecondary" numberOfLines={2}>
        {describeStep(run)}
      </Text>
      <Figure value={value} caption={caption} />
      <ProgressBar label={`${value} ${caption}`} segments={[{ value: ratio * 100 }]} total={100} />
      <SplitRow>
        <Text variant="footnote" color="textSecondary" isTabular>
          {formatPercent(ratio)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {describeTimeLeft(ratio, time - run.startedAt)}
        </Text>
      </SplitRow>
    </Panel>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
