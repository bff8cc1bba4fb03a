import { renderHtml } from '../../../test/html/render';

const sanitizeSheet = (css) => renderHtml(`<style>${css}</style>`).css;
const sanitizeDeclarations = (css) => sanitizeSheet(`p{${css}}`).slice('p{'.length, -1);

describe('CSS allowlist', () => {
  it('keeps allowed rules and media queries', () => {
    expect(
      sanitizeSheet('<!-- @media (max-width: 480px) { .a > b { width: 100% !important } } -->'),
    ).toBe('@media (max-width:480px){.a>b{width:100%!important;}}');
  });

  it.each([
    'position:fixed',
    'position:STICKY',
    'position:\\66ixed',
    'posit\\69on:fixed',
    '--px:0',
    'color:var(--text)',
    'width:expression(x())',
    'behavior:url(a.htc)',
    'background:-webkit-image-set("https://example.com/a.png" 1x)',
    'background:linear-gradient(url(https://example.com/a.png))',
    'content:"text that search cannot find"',
  ])('removes %s and keeps the next declaration', (declaration) => {
    expect(sanitizeDeclarations(`${declaration};float:left`)).toBe('float:left;');
  });

  it.each([
    '@import url(https://example.com/a.css);',
    '@font-face{font-family:f;src:url(https://example.com/f.woff)}',
    '@media (prefers-color-scheme:dark){p{color:white}}',
  ])('removes %s', (rule) => {
    expect(sanitizeSheet(`${rule}b{float:left}`)).toBe('b{float:left;}');
  });

  it('escapes an end tag that CSS escapes spell', () => {
    expect(sanitizeSheet('[title="\\3c/style>"]{float:left}')).toBe(
      '[title="\\3c /style>"]{float:left;}',
    );
  });

  it.each([
    ['functions', `p{width:${'calc('.repeat(20_000)}1px}`],
    ['rules', 'p{&'.repeat(20_000)],
    ['selectors', `${':is('.repeat(20_000)}p{float:left}`],
  ])('drops %s nested deeper than the call stack', (_kind, css) => {
    expect(sanitizeSheet(css)).toMatch(/^(p\{\})?$/);
  });

  it('drops a style sheet with more than 100 syntax errors', () => {
    expect(sanitizeSheet(`b{float:left}${'p{!}'.repeat(101)}`)).toBe('');
  });
});

describe('fitting the screen', () => {
  it('measures the widest element other than an image', () => {
    const html = '<table width="600"><tr><td style="width:3in"><img src="cid:a" width="1200">';
    expect(renderHtml(html).layoutWidth).toBe(600);
  });

  it('makes a page-wide container fluid', () => {
    expect(sanitizeDeclarations('width:600px;min-width:600px')).toBe('width:100%;max-width:600px;');
  });

  it('scales the width of a column with the layout', () => {
    expect(renderHtml('<td width="200">').html).toContain('width:calc(200*var(--px))');
  });

  it('keeps the widths that a rule for narrow screens sets', () => {
    expect(sanitizeSheet('@media (max-width:480px){p{width:320px}}')).toContain('width:320px');
  });

  it('makes absolute font sizes follow the text size', () => {
    expect(sanitizeDeclarations('font-size:12pt')).toBe('font-size:1rem;');
  });

  it('enlarges small text to 12 pixels', () => {
    expect(sanitizeDeclarations('font-size:9px')).toBe('font-size:0.75rem;');
  });

  it('lets unwrapped text wrap', () => {
    expect(sanitizeDeclarations('white-space:nowrap')).toBe('white-space:normal;');
  });
});

describe('hasOwnColors', () => {
  it.each([
    '<p>Hi</p>',
    '<p style="color:rgb(34, 34, 34);background-color:white">Hi</p>',
    '<body bgcolor="#FFFFFF" text="#000000">Hi',
  ])('is false for %s', (html) => {
    expect(renderHtml(html).hasOwnColors).toBe(false);
  });

  it.each([
    '<font color="navy">Hi</font>',
    '<td bgcolor="black">Hi',
    '<style>p{color:#fff}</style>',
  ])('is true for %s', (html) => {
    expect(renderHtml(html).hasOwnColors).toBe(true);
  });
});
