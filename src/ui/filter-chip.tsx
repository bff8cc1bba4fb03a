import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { getHitSlop, Touchable } from './touchable';

const CHIP_HEIGHT = 32;
const CHIP_HIT_SLOP = getHitSlop(CHIP_HEIGHT);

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
    : { borderColor: colors.separator };
  return (
    <View style={[styles.chip, chipColors]}>
      <Touchable
        onPress={() => onPress()}
        hitSlop={CHIP_HIT_SLOP}
        style={[styles.label, isActive && styles.activeLabel]}
      >
        <Text
          variant="footnote"
          weight={isActive ? 'semibold' : 'medium'}
          color={isActive ? 'accent' : 'textPrimary'}
          numberOfLines={1}
          style={styles.text}
        >
          {label}
        </Text>
        {hasMenu && !isActive && <Icon icon={ChevronDown} size={14} color="textSecondary" />}
      </Touchable>
      {isActive && (
        <Touchable
          aria-label={`Clear ${label}`}
          onPress={() => onClear()}
          hitSlop={{ ...CHIP_HIT_SLOP, left: SPACING.sm, right: SPACING.sm }}
          style={styles.clearButton}
        >
          <Icon icon={X} size={15} strokeWidth={2.2} />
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
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
  activeLabel: { paddingRight: 0 },
  text: { maxWidth: 260 },
  clearButton: {
    width: CHIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
