import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import {
  DARK_COLORS,
  LARGE_TEXT_SCALE,
  LIGHT_COLORS,
  MAX_TEXT_SCALE,
  NARROW_WIDTH,
  ON_PANEL_COLORS,
  type Colors,
} from './tokens';

interface Theme {
  colors: Colors;
  isDark: boolean;
  textScale: number;
  isLargeText: boolean;
  isNarrow: boolean;
}

/** The text scale, where 2 is 200%. The default, null, selects the system's `fontScale`. */
export const TextScaleContext = createContext<number | null>(null);

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const { fontScale, width } = useWindowDimensions();
  const isNarrow = width < NARROW_WIDTH;
  const textScale = Math.min(useContext(TextScaleContext) ?? fontScale, MAX_TEXT_SCALE);
  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      textScale,
      isLargeText: textScale > LARGE_TEXT_SCALE,
      isNarrow,
    }),
    [isDark, textScale, isNarrow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Makes every component inside legible on the `panel` colour. */
export function PanelThemeProvider({ children }: PropsWithChildren) {
  const parentTheme = useTheme();
  const theme = useMemo(
    () => ({ ...parentTheme, colors: ON_PANEL_COLORS, isDark: true }),
    [parentTheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) {
    throw new Error('useTheme requires a ThemeProvider');
  }
  return theme;
}
