import { DARK_COLORS, renderDocument } from '../../../test/html/render';

describe('buildDocument', () => {
  it('starts the head with the content security policy', () => {
    expect(renderDocument('<head><meta charset="x"></head>Hi')).toContain(
      `<head><meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">`,
    );
  });

  it('gives unstyled mail the theme colours', () => {
    expect(renderDocument('<p>Hi</p>')).toContain(
      `background:${DARK_COLORS.background};color:${DARK_COLORS.text}`,
    );
  });

  it('gives styled mail no theme colour', () => {
    const html = renderDocument('<p style="color:navy">Hi</p>');
    expect(Object.values(DARK_COLORS).filter((color) => html.includes(color))).toEqual([]);
  });

  it('scales the root font size', () => {
    expect(renderDocument('Hi', { fontScale: 1.5 })).toContain('font-size:24px!important');
  });

  it('reserves space for the native header and attachments', () => {
    expect(renderDocument('Hi', { topInset: 180, bottomInset: 44 })).toContain(
      'padding:180px 0 44px!important',
    );
  });
});
