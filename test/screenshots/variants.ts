export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale: number;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const TABLET_VIEWPORT = { width: 820, height: 1180 };

export const VARIANTS: Variant[] = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, textScale: 1 },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, textScale: 1 },
  { name: 'small', colorScheme: 'light', viewport: SMALL_VIEWPORT, textScale: 1 },
  { name: 'tablet', colorScheme: 'light', viewport: TABLET_VIEWPORT, textScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: PHONE_VIEWPORT, textScale: 2 },
  { name: 'small-large-text', colorScheme: 'light', viewport: SMALL_VIEWPORT, textScale: 2 },
];
