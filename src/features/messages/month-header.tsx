import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { formatPlural } from '../../ui/format';
import { formatMonth } from '../../ui/format-date';
import { InlineIcon } from '../../ui/icon';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { Period } from './periods';

interface MonthHeaderProps {
  month: Period;
  onPress: () => void;
}

export function MonthHeader({ month, onPress }: MonthHeaderProps) {
  const { colors } = useTheme();
  const title = formatMonth(month.startTime);
  const countText = formatPlural(month.messageCount, 'message');
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Touchable
        aria-label={`${title}, ${countText}`}
        accessibilityHint="Filters by date"
        onPress={onPress}
        style={styles.header}
      >
        <SplitRow>
          <View style={styles.title}>
            <Text variant="subhead" weight="semibold" color="accent" style={styles.shrinking}>
              {title}
            </Text>
            <InlineIcon icon={ChevronDown} size={15} strokeWidth={2.2} />
          </View>
          <Text variant="footnote" color="textSecondary" isTabular>
            {countText}
          </Text>
        </SplitRow>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
});
