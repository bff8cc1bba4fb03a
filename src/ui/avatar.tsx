import { str as computeCrc32 } from 'crc-32';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { getInitials } from './initials';
import { Text } from './text';
import { useTheme } from './theme';
import { AVATAR_COLORS, RADIUS } from './tokens';

export const AVATAR_SIZE = 40;

interface AvatarProps {
  name: string;
  address: string;
  /** Defined only while the list is selecting. */
  isSelected?: boolean;
}

export function Avatar({ name, address, isSelected }: AvatarProps) {
  const { colors, isDark } = useTheme();
  if (isSelected) {
    return (
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accent }]}>
        <Icon icon={Check} size={20} color="onAccent" strokeWidth={2.4} />
      </View>
    );
  }

  const colorIndex = Math.abs(computeCrc32(address.toLowerCase())) % AVATAR_COLORS.length;
  const { light, dark } = AVATAR_COLORS[colorIndex] ?? AVATAR_COLORS[0];
  const [backgroundColor, color] = isDark ? [dark, light] : [light, dark];
  const isOutlined = isSelected === false;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isOutlined ? { borderWidth: 1.5, borderColor: colors.outline } : { backgroundColor },
      ]}
    >
      <Text
        variant="subhead"
        weight="semibold"
        color="textSecondary"
        maxScale={1}
        style={!isOutlined && { color }}
      >
        {getInitials(name, address)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
