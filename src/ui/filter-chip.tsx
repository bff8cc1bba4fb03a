import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Action } from './button';
import { InlineIcon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 32;
/** The touch target extends this far above and below the visible chip. */
const TARGET_INSET = (MIN_TARGET_SIZE - CHIP_HEIGHT) / 2;

interface FilterChipProps extends Action {
  /** An active chip shows its value as `label`, and a clear button. */
  isActive: boolean;
  onClear: () => void;
  /** Marks a chip that opens a sheet. */
  hasMenu?: boolean;
}

export function FilterChip({ label, onPress, isActive, onClear, hasMenu }: FilterChipProps) {
  const { colors } = useTheme();
  const chipColors = isActive
    ? { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer }
    : { backgroundColor: colors.surface, borderColor: colors.separator };
  return (
    <View style={styles.chip}>
      <View style={[styles.outline, chipColors]} />
      <Touchable onPress={() => onPress()} style={[styles.label, isActive && styles.activeLabel]}>
        <Text
          variant="footnote"
          weight={isActive ? 'semibold' : 'medium'}
          color={isActive ? 'accent' : 'textPrimary'}
          numberOfLines={1}
          style={styles.text}
        >
          {label}
        </Text>
        {hasMenu && !isActive && <InlineIcon icon={ChevronDown} size={14} color="textSecondary" />}
      </Touchable>
      {isActive && (
        <Touchable
          aria-label={`Clear ${label}`}
          onPress={() => onClear()}
          style={styles.clearButton}
        >
          <InlineIcon icon={X} size={15} strokeWidth={2.2} />
        </Touchable>
      )}
    </View>
  );
}

/** A full-width, horizontally scrolling row of chips. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
  },
  outline: {
    position: 'absolute',
    top: TARGET_INSET,
    bottom: TARGET_INSET,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: TARGET_INSET + SPACING.xs,
    borderRadius: RADIUS.round,
  },
  activeLabel: { paddingRight: 0 },
  text: { maxWidth: 260 },
  clearButton: {
    width: MIN_TARGET_SIZE,
    marginLeft: CHIP_HEIGHT - MIN_TARGET_SIZE,
    paddingLeft: MIN_TARGET_SIZE - CHIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm - TARGET_INSET,
  },
});
