import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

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
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <Text variant="footnote" weight={isSelected ? 'semibold' : 'medium'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
});
