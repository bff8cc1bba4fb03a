import { Children, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, InlineIcon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING, type ColorName } from './tokens';
import { Touchable } from './touchable';

const BUTTON_HEIGHT = 50;

const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentContainer', foreground: 'accent' },
  neutral: { background: 'fill', foreground: 'textPrimary' },
  text: { background: null, foreground: 'accent' },
  destructive: { background: 'danger', foreground: 'onAccent' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner at the same size and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors, isNarrow } = useTheme();
  const hasIcon = icon !== undefined && !(isCompact && isNarrow);
  const { background, foreground } = BUTTON_COLORS[variant];
  const contentColor = isDisabled ? 'textSecondary' : foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        background && { backgroundColor: colors[isDisabled ? 'fill' : background] },
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.invisible]}>
        {hasIcon && <InlineIcon icon={icon} size={18} color={contentColor} strokeWidth={2} />}
        <Text
          variant={isCompact ? 'subhead' : 'body'}
          weight="semibold"
          color={contentColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[contentColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

interface InlineButtonProps extends Action {
  icon?: IconComponent;
  color?: 'accent' | 'warning' | 'danger';
}

/** A text action beside a heading or inside a row. Its touch target adds no height to the line. */
export function InlineButton({ label, onPress, icon, color = 'accent' }: InlineButtonProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.inlineButton}>
      {icon && <InlineIcon icon={icon} size={18} color={color} />}
      <Text variant="subhead" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color = 'accent',
  size = 24,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon icon={icon} size={size} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

/** Lays buttons side by side. They stack when their labels do not fit, and at large text sizes. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={isLargeText ? styles.stackedCell : styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compactButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 },
  inlineButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    margin: -SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  stackedCell: { width: '100%' },
});
