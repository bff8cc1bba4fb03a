import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme';
import { IS_ANDROID } from './tokens';

const PRESSED_OPACITY = 0.6;

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The pressed state on iOS: rows take the fill colour and controls dim. Android ripples. */
  feedback?: 'fill' | 'opacity';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'opacity', style, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'fill' ? { backgroundColor: colors.fill } : { opacity: PRESSED_OPACITY };
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      // The ripple follows a border radius only when the view clips.
      style={({ pressed }) => [
        style,
        IS_ANDROID ? { overflow: 'hidden' } : pressed && pressedStyle,
      ]}
      {...props}
    />
  );
}
