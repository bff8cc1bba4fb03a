import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING, type ColorName } from './tokens';

const BAR_HEIGHTS = { regular: 8, quota: 16, secondary: 4 };
const USAGE_WARNING_RATIO = 0.9;

export interface ProgressSegment {
  value: number;
  color?: ColorName;
  /** Lists the segment in a legend below the bar. */
  legend?: string;
}

interface ProgressBarProps {
  /** What a screen reader says, such as "6,482 of 10,000 messages". */
  label: string;
  segments: ProgressSegment[];
  total: number;
  size?: keyof typeof BAR_HEIGHTS;
}

export function isUsageHigh(usedAmount: number, total: number): boolean {
  return usedAmount >= total * USAGE_WARNING_RATIO;
}

export function ProgressBar({ label, segments, total, size = 'regular' }: ProgressBarProps) {
  const { colors } = useTheme();
  const sum = segments.reduce((partialSum, segment) => partialSum + segment.value, 0);
  const fullValue = Math.max(total, sum, 1);
  const borderRadius = size === 'quota' ? RADIUS.checkbox : RADIUS.round;
  const legendSegments = segments.filter((segment) => segment.legend !== undefined);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((sum / fullValue) * 100)}
        style={{ height: BAR_HEIGHTS[size], borderRadius, backgroundColor: colors.fill }}
      >
        <View
          style={[
            styles.segments,
            { borderRadius, width: `${(sum / fullValue) * 100}%` },
            sum > 0 && { minWidth: BAR_HEIGHTS[size] },
          ]}
        >
          {segments.map(
            ({ value, color = 'accent' }, index) =>
              value > 0 && (
                <View
                  key={index}
                  style={[styles.segment, { flex: value, backgroundColor: colors[color] }]}
                />
              ),
          )}
        </View>
      </View>
      {legendSegments.length > 0 && (
        <View style={styles.legend}>
          {legendSegments.map(({ legend, color = 'accent' }) => (
            <View key={legend} style={styles.legendItem}>
              <View style={[styles.legendDot, { backgroundColor: colors[color] }]} />
              <Text variant="footnote" color="textSecondary" style={styles.legendText}>
                {legend}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  segments: { height: '100%', flexDirection: 'row', gap: 2, overflow: 'hidden' },
  // A narrower segment would show only as its gap.
  segment: { minWidth: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendDot: { width: 8, height: 8, borderRadius: RADIUS.round },
  legendText: { flexShrink: 1 },
});
