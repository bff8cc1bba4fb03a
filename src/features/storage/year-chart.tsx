import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { YearCount } from '../../core/archive/insights/message-statistics';
import { formatCount, formatPlural } from '../../ui/format';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { CONTENT_COLUMN, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Holds the label "10,000" at a text scale of 1. */
const LABEL_WIDTH = 40;
const MAX_BAR_WIDTH = 56;
const MIN_BAR_HEIGHT = 3;
const SINGLE_ROW_BAR_HEIGHT = 104;
const WRAPPED_BAR_HEIGHT = 56;
/** Leaves eight touch targets in one row at a width of 390. */
const CHART_PADDING = 2;
/** The screen's margin and the chart's padding. */
const HORIZONTAL_INSET = SPACING.lg + CHART_PADDING;

interface YearChartProps {
  yearCounts: YearCount[];
  onSelect: (year: number) => void;
}

/** Wraps into rows on one scale, so that every bar keeps its labels and can be pressed. */
export function YearChart({ yearCounts, onSelect }: YearChartProps) {
  const { colors, textScale } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const chartWidth = Math.min(windowWidth, CONTENT_COLUMN.maxWidth) - 2 * HORIZONTAL_INSET;
  const minColumnWidth = Math.max(MIN_TARGET_SIZE, LABEL_WIDTH * textScale);
  const maxColumnCount = Math.floor(chartWidth / minColumnWidth);
  const rowCount = Math.ceil(yearCounts.length / maxColumnCount);
  const columnWidth = Math.floor(chartWidth / Math.ceil(yearCounts.length / rowCount));
  const maxBarHeight = rowCount === 1 ? SINGLE_ROW_BAR_HEIGHT : WRAPPED_BAR_HEIGHT;
  const maxCount = Math.max(...yearCounts.map(({ messageCount }) => messageCount));

  return (
    <View style={styles.chart}>
      {yearCounts.map(({ year, messageCount }) => {
        const isPeak = messageCount === maxCount;
        const labelProps = {
          variant: 'caption',
          color: isPeak ? 'textPrimary' : 'textSecondary',
          weight: isPeak ? 'bold' : 'medium',
          isTabular: true,
        } as const;
        const barStyle = {
          width: Math.min(columnWidth - SPACING.lg, MAX_BAR_WIDTH),
          height: Math.max(MIN_BAR_HEIGHT, (messageCount / maxCount) * maxBarHeight),
          backgroundColor: isPeak ? colors.accent : colors.accentMuted,
        };
        return (
          <Touchable
            key={year}
            aria-label={`${year}, ${formatPlural(messageCount, 'message')}`}
            onPress={() => onSelect(year)}
            style={[styles.column, { width: columnWidth }]}
          >
            <Text {...labelProps}>{year}</Text>
            <View style={[styles.bar, barStyle]} />
            <Text {...labelProps}>{formatCount(messageCount)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: CHART_PADDING,
    paddingVertical: SPACING.sm,
  },
  column: {
    // The year comes first in reading order, as in the label.
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.checkbox,
  },
  bar: {
    borderRadius: 2,
    borderTopLeftRadius: RADIUS.checkbox,
    borderTopRightRadius: RADIUS.checkbox,
  },
});
