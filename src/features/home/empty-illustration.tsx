import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

/** Two envelopes dropping into an archive box. */
export function EmptyIllustration({ width }: { width: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 200) / 240} viewBox="0 0 240 200">
        <Path d="M41 184A106 106 0 1 1 199 184z" fill={colors.accentContainer} />
        <Envelope transform="translate(134 62) rotate(11)" />
        <Envelope transform="translate(110 90) rotate(-7)" />
        <Path d="M58 120h124v54a10 10 0 0 1-10 10H68a10 10 0 0 1-10-10z" fill={colors.accent} />
        <Path d="M58 122h124v10H58z" fill={colors.panel} />
        <Rect
          transform="translate(49 106)"
          width={142}
          height={21}
          rx={6}
          fill={colors.accentMuted}
        />
        <Rect
          transform="translate(101 146)"
          width={38}
          height={10}
          rx={5}
          fill={colors.accentContainer}
        />
        <Path
          d="M26 184h188M8 184h8m208 0h8"
          stroke={colors.accentMuted}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function Envelope({ transform }: { transform: string }) {
  const { colors } = useTheme();
  return (
    <G transform={transform} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round">
      <Rect transform="translate(-46 -31)" width={92} height={62} rx={7} fill={colors.surface} />
      <Path d="M-43-27 -5 2a8 8 0 0 0 10 0L43-27" fill="none" />
    </G>
  );
}
