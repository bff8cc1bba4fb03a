import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { LARGE_TEXT_SCALE, TYPOGRAPHY, type TextColorName, type TextVariant } from './tokens';

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

/** Large styles grow less, as the systems' own do, so that a long word fits a narrow phone. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: LARGE_TEXT_SCALE,
  largeTitle: LARGE_TEXT_SCALE,
  title: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: 'center' | 'right';
  /** Gives digits one width, so that a changing number does not move. */
  isTabular?: boolean;
  /** Caps the text scale. Navigation and tab labels pass 1. */
  maxScale?: number;
  ref?: Ref<NativeText>;
}

/** Applies the theme's text scale itself, so the platform's own scaling is off. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular = false,
  maxScale = MAX_SCALES[variant] ?? Infinity,
  style,
  ...props
}: TextProps) {
  const { colors, textScale } = useTheme();
  const { fontSize, lineHeight, fontWeight } = TYPOGRAPHY[variant];
  const scale = Math.min(textScale, maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        {
          color: colors[color],
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          fontWeight: weight ? FONT_WEIGHTS[weight] : fontWeight,
          textAlign: align,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

/** Emphasizes words inside a `Text`, at that text's size. */
export function Strong({ children }: { children: string }) {
  const { colors } = useTheme();
  return (
    <NativeText style={{ color: colors.textPrimary, fontWeight: FONT_WEIGHTS.semibold }}>
      {children}
    </NativeText>
  );
}
