import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../core/archive/runs/run';
import { Button, ButtonRow } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { formatRecentTime } from '../../ui/format-date';
import { InlineIcon } from '../../ui/icon';
import { Figure, Panel } from '../../ui/panel';
import { isUsageHigh } from '../../ui/progress-bar';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING, TONES } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { UsageBar } from '../../ui/usage-bar';
import { ActiveRunButton } from '../runs/active-run-button';
import { OUTCOME_ICONS } from '../runs/outcome-icons';
import { getOutcomeStatus, summarizeRun } from '../runs/run-outcome';
import { showRun } from '../runs/start-run';
import { useActiveRunId, useArchive } from '../session/archive-context';
import type { Overview } from './queries';
import type { MainAction } from './use-main-action';

interface ArchivePanelProps {
  overview: Overview;
  mainAction: MainAction;
}

export function ArchivePanel({
  overview: { messageCount, lastRun },
  mainAction,
}: ArchivePanelProps) {
  const { messageLimit } = useArchive().settings;
  const activeRunId = useActiveRunId();
  const remainingCapacity = messageLimit - messageCount;
  return (
    <Panel>
      <SplitRow>
        <Figure
          variant="largeTitle"
          value={formatCount(messageCount)}
          caption={`/ ${formatCount(messageLimit)}`}
        />
        <Text
          variant="footnote"
          color={isUsageHigh(messageCount, messageLimit) ? 'warning' : 'textSecondary'}
          isTabular
        >
          {remainingCapacity > 0
            ? `Room for ${formatCount(remainingCapacity)} more`
            : 'Archive full'}
        </Text>
      </SplitRow>
      <UsageBar messageCount={messageCount} messageLimit={messageLimit} />
      {lastRun && lastRun.state !== 'running' && <LastRunLink run={lastRun} />}
      <View style={styles.actions}>
        {activeRunId === null ? (
          <ButtonRow>
            <Button {...mainAction} isCompact />
            <Button
              label="Import mbox"
              icon={FileInput}
              variant="neutral"
              isCompact
              onPress={() => router.push('/import')}
            />
          </ButtonRow>
        ) : (
          <ActiveRunButton runId={activeRunId} />
        )}
      </View>
    </Panel>
  );
}

function LastRunLink({ run }: { run: Run }) {
  const { clock } = useArchive().ports;
  const { icon, tone } = OUTCOME_ICONS[getOutcomeStatus(run)];
  const color = tone === 'accent' ? 'textSecondary' : TONES[tone].foreground;
  return (
    <Touchable onPress={() => showRun(run.id)} style={styles.lastRun}>
      <InlineIcon icon={icon} size={15} color={color} />
      <Text variant="footnote" color={color} style={styles.lastRunText}>
        Last run {formatRecentTime(run.startedAt, clock.getTime())} · {summarizeRun(run)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.xs },
  // The touch target extends into the gaps around the line.
  lastRun: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  lastRunText: { flex: 1 },
});
