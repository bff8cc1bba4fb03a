import LockOpen from 'lucide-react-native/icons/lock-open';

import type { ExportFormat } from '../../core/archive/export/start-export';
import type { RunIssue } from '../../core/archive/runs/run';
import { Banner, ErrorBanner } from '../../ui/banner';
import { RadioRow } from '../../ui/choice-rows';
import { formatCount, formatPlural, NO_SUBJECT_TEXT } from '../../ui/format';
import { Group } from '../../ui/group';
import { Text } from '../../ui/text';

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
          {subject || NO_SUBJECT_TEXT}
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
