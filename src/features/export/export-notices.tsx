import LockOpen from 'lucide-react-native/icons/lock-open';

import type { RunIssue } from '../../core/archive/runs/run';
import { Banner, ErrorBanner } from '../../ui/banner';
import { formatCount, formatPlural, NO_SUBJECT_TEXT } from '../../ui/format';
import { Text } from '../../ui/text';

const MAX_LISTED_ISSUE_COUNT = 5;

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

export function SkippedMessagesBanner({ issues }: { issues: RunIssue[] }) {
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

export function TransferStatus({ isSaved, hasFailed }: { isSaved?: boolean; hasFailed: boolean }) {
  if (hasFailed) {
    return <ErrorBanner code="sharingFailed" />;
  }
  return isSaved ? (
    <Banner isAnnounced tone="accent" title="Saved to Files" />
  ) : (
    <Text variant="footnote" color="textSecondary">
      This file is temporary. Save or share it to keep it.
    </Text>
  );
}
