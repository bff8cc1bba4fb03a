import { Platform, StyleSheet } from 'react-native';

const PANEL_COLORS = {
  panel: '#0D463C',
  panelFill: '#286055',
  panelAccent: '#9BE8D1',
  onPanel: '#FFFFFF',
  onPanelSecondary: '#B4D8CE',
};

export const LIGHT_COLORS = {
  ...PANEL_COLORS,
  background: '#F3F5F4',
  surface: '#FFFFFF',
  fill: '#E6EBE8',
  separator: '#DFE4E2',
  outline: '#7B8783',
  textPrimary: '#131A18',
  textSecondary: '#55625E',
  accent: '#0A6B5A',
  onAccent: '#FFFFFF',
  accentContainer: '#DFF0EA',
  accentMuted: '#3F9381',
  danger: '#B9291F',
  dangerContainer: '#FCEAE7',
  warning: '#855300',
  warningContainer: '#FCF0D6',
  warningFill: '#B87400',
  highlight: '#FFE99E',
  scrim: '#00000078',
  ripple: '#131A181F',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
/** Excludes the colours whose contrast is too low for text. */
export type TextColorName = Exclude<ColorName, 'outline' | 'accentMuted' | 'warningFill'>;

export const DARK_COLORS: Colors = {
  ...PANEL_COLORS,
  background: '#0B0F0E',
  surface: '#161C1A',
  fill: '#262E2B',
  separator: '#2C3532',
  outline: '#76847F',
  textPrimary: '#ECF1EF',
  textSecondary: '#9FADA8',
  accent: '#62D2B6',
  onAccent: '#04241C',
  accentContainer: '#15362F',
  accentMuted: '#35907A',
  danger: '#FF9388',
  dangerContainer: '#3D1B18',
  warning: '#F0BE62',
  warningContainer: '#362A10',
  warningFill: '#F0BE62',
  highlight: '#5B4A0F',
  scrim: '#000000B3',
  ripple: '#ECF1EF29',
};

/** The palette inside a Panel and on Unlock, in both themes. */
export const ON_PANEL_COLORS: Colors = {
  ...DARK_COLORS,
  background: PANEL_COLORS.panel,
  surface: PANEL_COLORS.panelFill,
  fill: PANEL_COLORS.panelFill,
  separator: PANEL_COLORS.panelFill,
  outline: PANEL_COLORS.panelFill,
  textPrimary: PANEL_COLORS.onPanel,
  textSecondary: PANEL_COLORS.onPanelSecondary,
  accent: PANEL_COLORS.panelAccent,
  onAccent: PANEL_COLORS.panel,
  accentContainer: PANEL_COLORS.panelFill,
  accentMuted: LIGHT_COLORS.accentMuted,
};

/** The foreground and background of tiles and banners. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  neutral: { foreground: 'textSecondary', background: 'fill' },
} as const;

export type Tone = keyof typeof TONES;

export const AVATAR_COLORS = [
  { light: '#D5EBE3', dark: '#24483D' },
  { light: '#DAE5F5', dark: '#2E4260' },
  { light: '#F3E3CC', dark: '#54422A' },
  { light: '#F2DDDC', dark: '#5A3836' },
  { light: '#E5DFF2', dark: '#443B60' },
  { light: '#E2E8CF', dark: '#40482A' },
] as const;

export const TYPOGRAPHY = {
  display: { fontSize: 44, lineHeight: 50, fontWeight: '700' },
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  subhead: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { checkbox: 6, control: 12, group: 16, panel: 20, sheet: 28, round: 999 };
export const DURATION_MS = { sheet: 250, bar: 200, fade: 150 };

export const IS_ANDROID = Platform.OS === 'android';
export const MIN_TARGET_SIZE = IS_ANDROID ? 48 : 44;
export const HAIRLINE_WIDTH = StyleSheet.hairlineWidth;
export const MAX_TEXT_SCALE = 2;
/** Above this text scale, layouts stack and drop decoration. */
export const LARGE_TEXT_SCALE = 1.3;

/** Below this window width, layouts drop decoration to keep their text on one line. */
export const NARROW_WIDTH = 375;

/** Centres content at a readable width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
