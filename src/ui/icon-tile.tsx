import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useTheme } from './theme';
import { RADIUS, TONES, type Tone } from './tokens';

const SHAPES = {
  tile: { size: 40, iconSize: 22, borderRadius: RADIUS.control },
  circle: { size: 72, iconSize: 34, borderRadius: RADIUS.round },
};

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  shape?: keyof typeof SHAPES;
}

export function IconTile({ icon, tone = 'accent', shape = 'tile' }: IconTileProps) {
  const { colors } = useTheme();
  const { size, iconSize, borderRadius } = SHAPES[shape];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      <Icon icon={icon} size={iconSize} color={TONES[tone].foreground} />
    </View>
  );
}
