import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArchiveOrder } from '../../core/storage/accounts';
import { useAnnouncement } from '../../ui/announce';
import { InlineButton } from '../../ui/button';
import { formatCount, formatPlural } from '../../ui/format';
import { InlineIcon, type IconComponent } from '../../ui/icon';
import { ProgressBar, type ProgressSegment } from '../../ui/progress-bar';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useArchive } from '../session/archive-context';
import type { Estimate } from './use-estimate';

const ORDER_OPTIONS = [
  { value: 'oldest', label: 'Oldest first' },
  { value: 'newest', label: 'Newest first' },
  { value: 'largest', label: 'Largest first' },
] as const;

const PENDING_TITLES = {
  noMailboxes: 'No mailbox would be archived',
  invalidRange: 'Check the date range',
  counting: 'Counting messages…',
  failed: 'Couldn’t count the messages',
};

interface CapacityEstimateProps {
  estimate: Estimate;
  archivedCount: number;
  archiveOrder: ArchiveOrder;
  onChangeOrder: (order: ArchiveOrder) => void;
}

/** Says whether the selection fits under the message limit, and offers an order if it does not. */
export function CapacityEstimate({
  estimate,
  archivedCount,
  archiveOrder,
  onChangeOrder,
}: CapacityEstimateProps) {
  const { messageLimit } = useArchive().settings;
  const remainingCapacity = Math.max(0, messageLimit - archivedCount);
  const archivedSegment: ProgressSegment = {
    value: archivedCount,
    color: 'accentMuted',
    legend: `${formatCount(archivedCount)} archived`,
  };
  const renderBar = (segments: ProgressSegment[]) => {
    const total = segments.reduce((count, { value }) => count + value, 0);
    const label = `${formatCount(total)} of ${formatCount(messageLimit)} messages`;
    return <ProgressBar label={label} segments={segments} total={messageLimit} />;
  };

  if (estimate.state !== 'counted') {
    const isCounting = estimate.state === 'counting';
    return (
      <View style={styles.estimate}>
        <Heading
          icon={isCounting ? CircleDashed : CircleAlert}
          color={isCounting ? 'textSecondary' : 'warning'}
          title={PENDING_TITLES[estimate.state]}
          detail={
            estimate.state === 'failed' && <InlineButton label="Retry" onPress={estimate.retry} />
          }
        />
        {renderBar([archivedSegment])}
      </View>
    );
  }

  const { newCount } = estimate;
  if (newCount <= remainingCapacity) {
    return (
      <View style={styles.estimate}>
        <Heading
          icon={CircleCheck}
          color="accent"
          title={describeNewCount(newCount)}
          detail={<Detail>{`About ${formatCount(remainingCapacity - newCount)} to spare`}</Detail>}
        />
        {renderBar([archivedSegment, { value: newCount, legend: `${formatCount(newCount)} new` }])}
      </View>
    );
  }

  return (
    <View style={styles.estimate}>
      <Heading
        icon={TriangleAlert}
        color="warning"
        title={
          remainingCapacity === 0
            ? 'Your archive is full'
            : `Only ${formatCount(remainingCapacity)} of ${formatCount(newCount)} messages fit`
        }
      />
      {renderBar([
        { ...archivedSegment, legend: undefined },
        { value: remainingCapacity, color: 'warningFill' },
      ])}
      <Detail>
        {remainingCapacity === 0
          ? `Delete some archived mail to make room for ${formatPlural(newCount, 'new message')}.`
          : `The limit is ${formatCount(messageLimit)}. The rest stay on the server.`}
      </Detail>
      {remainingCapacity > 0 && (
        <SegmentedControl
          label="Which messages to archive first"
          options={ORDER_OPTIONS}
          value={archiveOrder}
          onChange={onChangeOrder}
        />
      )}
    </View>
  );
}

function describeNewCount(newCount: number): string {
  if (newCount === 0) return 'Nothing new to archive';
  return newCount === 1 ? '1 message fits' : `All ${formatCount(newCount)} messages fit`;
}

interface HeadingProps {
  icon: IconComponent;
  color: 'accent' | 'warning' | 'textSecondary';
  title: string;
  detail?: ReactNode;
}

function Heading({ icon, color, title, detail }: HeadingProps) {
  useAnnouncement(color === 'warning' ? title : null);
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <InlineIcon icon={icon} size={18} color={color} />
        <Text
          variant="subhead"
          weight="semibold"
          color={color === 'accent' ? 'textPrimary' : color}
          isTabular
          style={styles.titleText}
        >
          {title}
        </Text>
      </View>
      {detail}
    </View>
  );
}

function Detail({ children }: { children: string }) {
  return (
    <Text variant="footnote" color="textSecondary" isTabular>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  estimate: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  titleText: { flexShrink: 1 },
});
