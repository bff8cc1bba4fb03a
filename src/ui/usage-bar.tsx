import { View } from 'react-native';

import { formatCount } from './format';
import { isUsageHigh, ProgressBar, type ProgressSegment } from './progress-bar';
import { SplitRow } from './split-row';
import { Strong, Text } from './text';
import { SPACING } from './tokens';

interface UsageBarProps {
  messageCount: number;
  messageLimit: number;
  /** The part of `messageCount` to set apart as new. */
  addedCount?: number;
}

/** How much of the archive's message limit is used. */
export function UsageBar({ messageCount, messageLimit, addedCount = 0 }: UsageBarProps) {
  let segments: ProgressSegment[] = [{ value: messageCount }];
  if (isUsageHigh(messageCount, messageLimit)) {
    segments = [{ value: messageCount, color: 'warningFill' }];
  } else if (addedCount > 0) {
    segments = [{ value: messageCount - addedCount, color: 'accentMuted' }, { value: addedCount }];
  }
  return (
    <ProgressBar
      label={`${formatCount(messageCount)} of ${formatCount(messageLimit)} messages`}
      segments={segments}
      total={messageLimit}
    />
  );
}

export function LabelledUsageBar({ label, ...usage }: UsageBarProps & { label: string }) {
  return (
    <View style={{ gap: SPACING.sm }}>
      <SplitRow>
        <Text variant="subhead" color="textSecondary">
          {label}
        </Text>
        <Text variant="subhead" color="textSecondary" isTabular>
          <Strong>{formatCount(usage.messageCount)}</Strong> / {formatCount(usage.messageLimit)}
        </Text>
      </SplitRow>
      <UsageBar {...usage} />
    </View>
  );
}
