const STYLE_NAMES = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' };

/**
 * Linux has none of the phones' system fonts. Where Inter is installed, it replaces
 * Roboto in the system font stack, because its metrics are close to those of iOS's font.
 */
export function installSystemFont(page: Document): void {
  for (const [weight, styleName] of Object.entries(STYLE_NAMES)) {
    const source = `local(Inter-${styleName}), local(Roboto-${styleName})`;
    page.fonts.add(new FontFace('Roboto', source, { weight }));
  }
}
