import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useTheme } from './theme';
import { CONTENT_COLUMN, RADIUS, SPACING } from './tokens';

/** Faster loads show nothing, which avoids a flash. */
const SKELETON_DELAY_MS = 150;
const FIRST_LINE_PERCENTAGES = [40, 32, 50, 36, 44, 42, 48, 34];
const PARAGRAPH_LINE_PERCENTAGES = [96, 100, 92, 98, 58];

interface SkeletonRowsProps {
  /** `message` rows have an avatar and three lines, `list` rows an icon and one line. */
  variant?: 'list' | 'message';
}

function Skeleton({ children }: PropsWithChildren) {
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
      {children}
    </View>
  );
}

export function SkeletonRows({ variant = 'list' }: SkeletonRowsProps) {
  return (
    <Skeleton>
      {FIRST_LINE_PERCENTAGES.map((percentage) => (
        <SkeletonRow key={percentage} variant={variant} percentage={percentage} />
      ))}
    </Skeleton>
  );
}

/** A subject, a sender and a paragraph. */
export function SkeletonMessage() {
  return (
    <Skeleton>
      <View style={styles.row}>
        <Shape width="72%" height={20} />
      </View>
      <SkeletonRow variant="message" />
      <View style={[styles.row, styles.paragraph]}>
        {PARAGRAPH_LINE_PERCENTAGES.map((percentage) => (
          <Shape key={percentage} width={`${percentage}%`} height={12} />
        ))}
      </View>
    </Skeleton>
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
  rows: { ...CONTENT_COLUMN, flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  paragraph: { flexDirection: 'column', marginTop: SPACING.lg },
  lines: { flex: 1, gap: 9, paddingTop: SPACING.xs },
});
