import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { Separator } from './group';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { IS_ANDROID, SPACING, type TextColorName } from './tokens';
import { Touchable } from './touchable';

const ICON_SIZE = 22;
const INDENT_WIDTH = 24;
/** Deeper levels indent less, so that a name keeps room on a narrow phone. */
const FULL_INDENT_DEPTH = 3;
const MAX_INDENT_DEPTH = 8;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row, such as a count. */
  value?: string;
  /** The nesting level, from 0. */
  depth?: number;
  /** Truncates the title and the subtitle, for text that the app does not control. */
  numberOfLines?: number;
  isDisabled?: boolean;
}

type RowAccessibilityProps = Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
>;

interface ListRowProps extends RowContentProps, RowAccessibilityProps {
  icon?: IconComponent;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** A decorative icon at the end of the row. */
  trailingIcon?: IconComponent;
  /** A control at the end of the row, with its own touch target. */
  accessory?: ReactNode;
  /** Colours the title and the icon. */
  color?: TextColorName;
  isEmphasized?: boolean;
  /** Marks a row that opens a screen. Android shows no chevron. */
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  depth = 0,
  numberOfLines,
  isDisabled = false,
  icon,
  leading,
  trailingIcon,
  accessory,
  color,
  isEmphasized = false,
  hasChevron = false,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps) {
  const { isLargeText } = useTheme();
  const [leadingWidth, setLeadingWidth] = useState(ICON_SIZE);
  const paddingLeft = SPACING.lg + getIndent(depth);
  const textInset = (icon ?? leading) ? paddingLeft + leadingWidth + SPACING.md : paddingLeft;
  const lineCount = isLargeText && numberOfLines ? numberOfLines + 1 : numberOfLines;

  const valueText = value !== undefined && (
    <Text variant="subhead" color="textSecondary" isTabular style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon icon={icon} size={ICON_SIZE} color={isDisabled ? 'outline' : color} />}
      {leading && (
        <View onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}>{leading}</View>
      )}
      <View style={styles.texts}>
        <Text
          color={isDisabled ? 'textSecondary' : color}
          weight={isEmphasized ? 'semibold' : 'regular'}
          numberOfLines={lineCount}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon icon={trailingIcon} size={ICON_SIZE} />
        </View>
      )}
      {hasChevron && <Chevron />}
    </>
  );
  const style = [
    styles.content,
    { paddingLeft, minHeight: subtitle === undefined ? 48 : 56 },
    Boolean(accessory) && styles.beforeAccessory,
  ];

  return (
    <View>
      <Separator inset={textInset} />
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            feedback="fill"
            disabled={isDisabled}
            onPress={() => onPress()}
            onLongPress={onLongPress}
            style={style}
            {...accessibilityProps}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={style} {...accessibilityProps}>
            {content}
          </View>
        )}
        {accessory}
      </View>
    </View>
  );
}

export function Chevron() {
  return IS_ANDROID ? null : (
    <View style={styles.trailingIcon}>
      <Icon icon={ChevronRight} size={20} color="outline" />
    </View>
  );
}

function getIndent(depth: number): number {
  const fullLevelCount = Math.min(depth, FULL_INDENT_DEPTH);
  const narrowLevelCount = Math.min(depth, MAX_INDENT_DEPTH) - fullLevelCount;
  return fullLevelCount * INDENT_WIDTH + narrowLevelCount * SPACING.sm;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  beforeAccessory: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  trailingIcon: { marginHorizontal: -SPACING.xs },
});
