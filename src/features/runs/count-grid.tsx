import { StyleSheet, View } from 'react-native';

import { sumCounts, type Run } from '../../core/archive/runs/run';
import { capitalizeText, formatCount } from '../../ui/format';
import { Group } from '../../ui/group';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { HAIRLINE_WIDTH, SPACING, type TextColorName } from '../../ui/tokens';
import { RUN_KIND_TEXTS } from './run-kinds';

/** Five digits at the title size overflow a quarter of a narrow phone. */
const MIN_LONG_COUNT = 10_000;

interface CountCell {
  label: string;
  count: number;
  /** Applies when `count` is not 0. */
  color?: TextColorName;
}

function getCountCells({ kind, state, sources }: Run): CountCell[] {
  const counts = sumCounts(sources);
  const { resultCount, resultVerb } = RUN_KIND_TEXTS[kind];
  const failed: CountCell = { label: 'Failed', count: counts.failedCount, color: 'danger' };
  const result: CountCell = {
    label: capitalizeText(resultVerb),
    count: counts[resultCount],
    color: 'accent',
  };
  if (resultCount === 'addedCount') {
    return [
      { label: 'Fetched', count: counts.fetchedCount },
      state === 'running' ? { ...result, label: 'New' } : result,
      { label: 'Duplicates', count: counts.duplicateCount },
      failed,
    ];
  }
  if (resultCount === 'removedCount') {
    return [result, { label: 'Kept on server', count: counts.retainedCount, color: 'warning' }];
  }
  return kind === 'restore'
    ? [result, { label: 'Already there', count: counts.duplicateCount }, failed]
    : [result, failed];
}

export function CountGrid({ run }: { run: Run }) {
  const { colors, isLargeText } = useTheme();
  const cells = getCountCells(run);
  const columnCount = isLargeText ? 2 : cells.length;
  const hasLongCount = cells.some(({ count }) => count >= MIN_LONG_COUNT);
  return (
    <Group>
      <View style={styles.grid}>
        {cells.map(({ label, count, color }, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${formatCount(count)} ${label.toLowerCase()}`}
            style={{
              flexGrow: 1,
              width: `${100 / columnCount}%`,
              borderLeftColor: colors.separator,
              borderLeftWidth: index % columnCount === 0 ? 0 : HAIRLINE_WIDTH,
            }}
          >
            <Text
              variant={hasLongCount ? 'headline' : 'title'}
              color={count > 0 ? color : undefined}
              align="center"
              isTabular
            >
              {formatCount(count)}
            </Text>
            <Text variant="footnote" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingVertical: SPACING.lg },
});
