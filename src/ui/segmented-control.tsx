import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { getHitSlop, Touchable } from './touchable';

const SEGMENT_HEIGHT = 30;
const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, isDark, isLargeText } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: '0 1px 3px #0000001F',
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.fill, flexDirection: isLargeText ? 'column' : 'row' },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={isLargeText ? undefined : getHitSlop(SEGMENT_HEIGHT)}
            style={[styles.segment, isLargeText && styles.stacked, isSelected && selectedStyle]}
          >
            <Text variant="footnote" weight={isSelected ? 'semibold' : 'medium'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SEGMENT_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  stacked: { paddingVertical: SPACING.md },
});
