import { useEffect, useState } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

/** Faster loads show nothing, which avoids a flash. */
const SKELETON_DELAY_MS = 150;
const FIRST_LINE_PERCENTAGES = [40, 32, 50, 36, 44, 42, 48, 34];

interface SkeletonRowsProps {
  /** `message` rows have an avatar and three lines, `list` rows an icon and one line. */
  variant?: 'list' | 'message';
}

export function SkeletonRows({ variant = 'list' }: SkeletonRowsProps) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) {
    return null;
  }

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {FIRST_LINE_PERCENTAGES.map((percentage) => (
        <SkeletonRow key={percentage} variant={variant} percentage={percentage} />
      ))}
    </View>
  );
}

/** `percentage` is the width of the first line. */
export function SkeletonRow({
  variant,
  percentage = 40,
}: SkeletonRowsProps & { percentage?: number }) {
  const leadingSize = variant === 'message' ? 40 : 22;
  return (
    <View style={styles.row}>
      <Shape width={leadingSize} height={leadingSize} />
      <View style={styles.lines}>
        <Shape width={`${percentage}%`} height={13} />
        {variant === 'message' && (
          <>
            <Shape width={`${percentage + 28}%`} height={11} />
            <Shape width={`${percentage + 46}%`} height={11} />
          </>
        )}
      </View>
    </View>
  );
}

function Shape({ width, height }: { width: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: RADIUS.round, backgroundColor: colors.fill }} />
  );
}

const styles = StyleSheet.create({
  rows: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  lines: { flex: 1, gap: 9, paddingTop: SPACING.xs },
});
