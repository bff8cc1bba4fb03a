import { StyleSheet, View } from 'react-native';

import { IconButton, type Action } from '../button';
import type { IconComponent } from '../icon';
import { Text } from '../text';
import { IS_ANDROID, MIN_TARGET_SIZE, RADIUS, SPACING } from '../tokens';
import { Touchable } from '../touchable';

export interface HeaderAction extends Action {
  /** Replaces the label on both platforms. */
  icon?: IconComponent;
  /** Replaces the label on Android, whose app bars prefer icons. */
  androidIcon?: IconComponent;
  isEmphasized?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({ action }: { action: HeaderAction }) {
  const { label, onPress, isEmphasized, isDisabled } = action;
  const icon = action.icon ?? (IS_ANDROID ? action.androidIcon : undefined);
  if (icon) {
    const color = IS_ANDROID ? 'textPrimary' : 'accent';
    return (
      <IconButton
        label={label}
        onPress={onPress}
        icon={icon}
        color={color}
        isDisabled={isDisabled}
      />
    );
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.textButton}>
      <Text
        color={isDisabled ? 'textSecondary' : 'accent'}
        weight={isEmphasized || IS_ANDROID ? 'semibold' : 'regular'}
        maxScale={1}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function HeaderButtons({ actions }: { actions: HeaderAction[] }) {
  return (
    <View style={styles.buttons}>
      {actions.map((action) => (
        <HeaderButton key={action.label} action={action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
  textButton: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
});
