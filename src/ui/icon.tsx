import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

/** The default export of a module under `lucide-react-native/icons/`. */
export type IconComponent = LucideIcon;

const MAX_INLINE_SCALE = 1.6;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control that holds the icon carries the label. */
export function Icon({ icon: Glyph, size = 22, color = 'accent', strokeWidth = 1.8 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

/** An Icon in a line of text, which grows with the text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }) {
  const { textScale } = useTheme();
  return <Icon {...props} size={size * Math.min(textScale, MAX_INLINE_SCALE)} />;
}
