import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

/** The default export of a module under `lucide-react-native/icons/`. */
export type IconComponent = LucideIcon;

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
