import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface OptionTileProps extends Action {
  icon?: IconComponent;
  /** Secondary text below the label, such as a count. */
  caption?: string;
  isSelected: boolean;
}

export function OptionTile({ label, onPress, icon, caption, isSelected }: OptionTileProps) {
  const { colors, isDark } = useTheme();
  const color = isSelected ? 'accent' : 'textPrimary';
  const idleBackground = isDark ? colors.fill : colors.background;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tile,
        {
          minHeight: icon ? 72 : 56,
          backgroundColor: isSelected ? colors.accentContainer : idleBackground,
          borderColor: isSelected ? colors.accent : 'transparent',
        },
      ]}
    >
      {icon && <Icon icon={icon} size={24} color={color} />}
      <Text
        variant={icon ? 'footnote' : 'headline'}
        weight={icon && !isSelected ? 'medium' : 'semibold'}
        color={color}
        align="center"
      >
        {label}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color={isSelected ? 'accent' : 'textSecondary'} align="center">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

/** Lays OptionTiles in four columns, or two at large text sizes. `label` names the choice. */
export function OptionGrid({ label, children }: PropsWithChildren<{ label: string }>) {
  const { isLargeText } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, { width: isLargeText ? '50%' : '25%' }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
