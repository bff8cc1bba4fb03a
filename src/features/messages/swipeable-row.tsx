import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MESSAGE_ACTIONS, type MessageActionName } from './message-actions';

const ACTION_WIDTH = 64;
const DRAG_THRESHOLD = 12;
/** A closed row leaves rightward drags to the system's back gesture. */
const UNREACHABLE_DRAG_THRESHOLD = 10_000;

const ACTION_COLORS = {
  restore: { background: 'fill', foreground: 'textPrimary' },
  export: { background: 'accentContainer', foreground: 'accent' },
  move: { background: 'accent', foreground: 'onAccent' },
  delete: { background: 'danger', foreground: 'onAccent' },
} as const;

interface SwipeableRowProps extends PropsWithChildren {
  isEnabled: boolean;
  /** The list decides, so that one row is open at a time and a recycled row starts closed. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onAction: (name: MessageActionName) => void;
}

export function SwipeableRow({
  isEnabled,
  isOpen,
  onOpenChange,
  onAction,
  children,
}: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Only a row that has been dragged renders its buttons.
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => {
    if (isRevealed && !isOpen) swipeableRef.current?.close();
  }, [isRevealed, isOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH}
      dragOffsetFromRightEdge={DRAG_THRESHOLD}
      dragOffsetFromLeftEdge={isOpen ? DRAG_THRESHOLD : UNREACHABLE_DRAG_THRESHOLD}
      onSwipeableOpenStartDrag={() => {
        onOpenChange(true);
        setIsRevealed(true);
      }}
      onSwipeableClose={() => {
        onOpenChange(false);
        setIsRevealed(false);
      }}
      renderRightActions={() => (
        <View style={styles.actions}>{isRevealed && <ActionButtons onAction={onAction} />}</View>
      )}
    >
      {children}
    </Swipeable>
  );
}

function ActionButtons({ onAction }: Pick<SwipeableRowProps, 'onAction'>) {
  const { colors } = useTheme();
  return MESSAGE_ACTIONS.map(({ name, label, icon }) => {
    const { background, foreground } = ACTION_COLORS[name];
    return (
      <Touchable
        key={name}
        onPress={() => onAction(name)}
        style={[styles.action, { backgroundColor: colors[background] }]}
      >
        <Icon icon={icon} color={foreground} />
        <Text variant="caption" weight="semibold" color={foreground} maxScale={1}>
          {label}
        </Text>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  actions: { width: ACTION_WIDTH * MESSAGE_ACTIONS.length, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
