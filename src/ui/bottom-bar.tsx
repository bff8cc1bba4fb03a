import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTENT_COLUMN, HAIRLINE_WIDTH, IS_ANDROID, RADIUS, type TextColorName } from './tokens';
import { Touchable } from './touchable';

/** The shared frame of the tab bar and the action bar. */
export function BottomBar({ role, children }: PropsWithChildren<{ role: 'tablist' | 'toolbar' }>) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: IS_ANDROID && !isDark ? colors.background : colors.surface,
        borderTopColor: colors.separator,
        borderTopWidth: HAIRLINE_WIDTH,
      }}
    >
      <View role={role} style={styles.items}>
        {children}
      </View>
    </View>
  );
}

interface BottomBarItemProps {
  label: string;
  icon: IconComponent;
  color: TextColorName;
  onPress: () => void;
  /** Defined for a tab and undefined for an action. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function BottomBarItem({
  label,
  icon,
  color,
  onPress,
  isSelected,
  isDisabled,
}: BottomBarItemProps) {
  const { colors } = useTheme();
  const indicatorColor = isSelected ? colors.accentContainer : 'transparent';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.item, isDisabled && styles.disabled]}
    >
      <View style={IS_ANDROID && [styles.indicator, { backgroundColor: indicatorColor }]}>
        <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.2 : 1.8} />
      </View>
      <Text variant="caption" color={color} weight={isSelected ? 'bold' : 'medium'} maxScale={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  items: { ...CONTENT_COLUMN, flexDirection: 'row' },
  item: {
    flex: 1,
    height: IS_ANDROID ? 68 : 49,
    alignItems: 'center',
    justifyContent: 'center',
    gap: IS_ANDROID ? 4 : 2,
  },
  disabled: { opacity: 0.5 },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
