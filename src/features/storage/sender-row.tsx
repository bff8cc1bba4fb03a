import { StyleSheet, View } from 'react-native';

import type { SenderTotals } from '../../core/archive/insights/message-statistics';
import { Avatar } from '../../ui/avatar';
import { formatBytes, formatPlural } from '../../ui/format';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface SenderRowProps {
  sender: SenderTotals;
  /** The size that fills the bar. */
  maxSizeBytes: number;
  onPress: () => void;
}

export function SenderRow({ sender, maxSizeBytes, onPress }: SenderRowProps) {
  const { colors, isLargeText, isNarrow } = useTheme();
  const name = sender.name || sender.address;
  const count = formatPlural(sender.messageCount, 'message');
  const size = formatBytes(sender.sizeBytes);
  const barWidth = `${(sender.sizeBytes / maxSizeBytes) * 100}%` as const;
  return (
    <Touchable
      feedback="fill"
      testID="sender-row"
      aria-label={`${name}, ${count}, ${size}`}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <Avatar name={sender.name} address={sender.address} />}
      <View style={styles.content}>
        <View style={!isLargeText && styles.line}>
          <View style={!isLargeText && [styles.flexible, !isNarrow && styles.description]}>
            <Text
              variant="subhead"
              weight="medium"
              numberOfLines={isLargeText ? 2 : 1}
              style={styles.name}
            >
              {name}
            </Text>
            <Text variant="footnote" color="textSecondary" isTabular>
              {count}
            </Text>
          </View>
          <Text variant="subhead" isTabular>
            {size}
          </Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.fill }]}>
          <View style={[styles.bar, { width: barWidth, backgroundColor: colors.accentMuted }]} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  flexible: { flex: 1 },
  description: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1 },
  bar: { height: 4, minWidth: 4, borderRadius: RADIUS.round },
});
