import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet, View } from 'react-native';

import type { ExportFormat } from '../../core/archive/export/start-export';
import type { RunIssue } from '../../core/archive/runs/run';
import { useAnnouncement } from '../../ui/announce';
import { Banner, ErrorBanner } from '../../ui/banner';
import { RadioRow } from '../../ui/choice-rows';
import { formatCount, formatPercent, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ProgressBar } from '../../ui/progress-bar';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useRunSnapshot } from '../runs/queries';

const MAX_LISTED_ISSUE_COUNT = 5;

const FORMAT_ROWS = [
  { format: 'mbox', title: 'Mailbox file (.mbox)', subtitle: 'For importing into a mail app' },
  { format: 'eml', title: 'Message file (.eml)', subtitle: 'Opens directly in most mail apps' },
] as const;

interface FormatChoiceProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatChoice({ format: selectedFormat, onChange }: FormatChoiceProps) {
  return (
    <Group variant="plain" role="radiogroup" aria-label="File format">
      {FORMAT_ROWS.map(({ format, ...row }) => (
        <RadioRow
          key={format}
          {...row}
          isChecked={format === selectedFormat}
          onSelect={() => onChange(format)}
        />
      ))}
    </Group>
  );
}

export function PlaintextNote() {
  return (
    <Banner
      tone="neutral"
      icon={LockOpen}
      title="The file isn’t encrypted"
      explanation="Anyone who has it can read this mail. Your archive stays as it is."
    />
  );
}

/** `runId` is null until the run has started. */
export function ExportProgress({
  runId,
  totalCount,
}: {
  runId: string | null;
  totalCount: number;
}) {
  return runId === null ? (
    <CountBar completedCount={0} totalCount={totalCount} />
  ) : (
    <RunCountBar runId={runId} totalCount={totalCount} />
  );
}

function RunCountBar({ runId, totalCount }: { runId: string; totalCount: number }) {
  const completedCount = useRunSnapshot(runId).data?.run.sources[0]?.completedAmount ?? 0;
  return <CountBar completedCount={completedCount} totalCount={totalCount} />;
}

function CountBar({ completedCount, totalCount }: { completedCount: number; totalCount: number }) {
  const ratio = completedCount / Math.max(totalCount, 1);
  const label = `${formatCount(completedCount)} of ${formatPlural(totalCount, 'message')}`;
  const tenthCount = Math.floor(ratio * 10);
  useAnnouncement(tenthCount > 0 ? formatPercent(tenthCount / 10) : null);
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

export function LeftOutBanner({ issues }: { issues: RunIssue[] }) {
  const unlistedCount = issues.length - MAX_LISTED_ISSUE_COUNT;
  return (
    <Banner
      isAnnounced
      tone="warning"
      title={`${formatPlural(issues.length, 'damaged message')} left out`}
      explanation="Verify archive, in Settings, can try to repair damaged mail."
    >
      {issues.slice(0, MAX_LISTED_ISSUE_COUNT).map(({ messageId, subject }) => (
        <Text key={messageId} variant="footnote" weight="semibold" numberOfLines={1}>
          {subject || '(No subject)'}
        </Text>
      ))}
      {unlistedCount > 0 && <Text variant="footnote">and {formatCount(unlistedCount)} more</Text>}
    </Banner>
  );
}

export function HandOverStatus({ isSaved, hasFailed }: { isSaved?: boolean; hasFailed: boolean }) {
  if (hasFailed) {
    return <ErrorBanner code="handOverFailed" />;
  }
  return isSaved ? (
    <Banner isAnnounced tone="accent" title="Saved to Files" />
  ) : (
    <Text variant="footnote" color="textSecondary">
      This file is temporary. Save or share it to keep it.
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
