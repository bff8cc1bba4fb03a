import { StyleSheet, View } from 'react-native';

import { useProgressAnnouncement } from '../../ui/announce';
import { formatCount, formatPercent, formatPlural } from '../../ui/format';
import { ProgressBar } from '../../ui/progress-bar';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useRunSnapshot } from './queries';

/** The progress of a run with one source, for a sheet. `runId` is null until the run has started. */
export function RunCountBar({ runId, totalCount }: { runId: string | null; totalCount: number }) {
  return runId === null ? (
    <CountBar completedCount={0} totalCount={totalCount} />
  ) : (
    <PolledCountBar runId={runId} totalCount={totalCount} />
  );
}

function PolledCountBar({ runId, totalCount }: { runId: string; totalCount: number }) {
  const completedCount = useRunSnapshot(runId).data?.run.sources[0]?.completedAmount ?? 0;
  return <CountBar completedCount={completedCount} totalCount={totalCount} />;
}

function CountBar({ completedCount, totalCount }: { completedCount: number; totalCount: number }) {
  const ratio = completedCount / Math.max(totalCount, 1);
  const label = `${formatCount(completedCount)} of ${formatPlural(totalCount, 'message')}`;
  useProgressAnnouncement(ratio);
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} segments={[{ value: completedCount }]} total={totalCount} />
      <SplitRow>
        <Text variant="subhead" isTabular>
          {label}
        </Text>
        <Text variant="subhead" color="textSecondary" isTabular>
          {formatPercent(ratio)}
        </Text>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
