import type { RenderedBody } from './render-body';

interface DocumentColors {
  background: string;
  text: string;
  secondaryText: string;
  link: string;
  fill: string;
}

export interface DocumentOptions {
  /** Applied to mail that has no colours of its own. */
  themeColors: DocumentColors;
  /** The system's text size, where 1 is the default. */
  fontScale: number;
  /** Blank space, in points, for the native views that cover the top and bottom of the document. */
  topInset: number;
  bottomInset: number;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/** What the author of styled mail assumes for anything that the mail leaves unset. */
const PAGE_COLORS: DocumentColors = {
  background: '#FFFFFF',
  text: '#131A18',
  secondaryText: '#55625E',
  link: '#0B57D0',
  fill: '#E6EBE8',
};

const SYSTEM_FONT = '-apple-system,Roboto,sans-serif';

/** Room for the margins and padding around the widest element. */
const LAYOUT_GUTTER = 40;
const MAX_LAYOUT_WIDTH = 1000;

/** The sizes of `<font size>` 1 to 7. The default ones ignore the root font size. */
const FONT_ELEMENT_SIZES = [0.75, 0.875, 1, 1.125, 1.375, 1.75, 2.25];

/** Lucide's image-off icon. */
const PLACEHOLDER_ICON = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="#7B8783" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"><path d="M2 2l20 20M10.41 10.41a2 2 0 1 1-2.83-2.83M13.5 13.5 6 21M18 12l3 3M3.59 3.59A2 2 0 0 0 3 5v14a2 2 0 0 0 2 2h14c.55 0 1.05-.22 1.41-.59M21 15V5a2 2 0 0 0-2-2H9"/></svg>',
)}`;

function buildPlaceholderCss(colors: DocumentColors): string {
  return `
[data-placeholder]{display:inline-grid;place-content:center;gap:4px;max-width:100%;box-sizing:border-box;vertical-align:middle;overflow:hidden}
[data-placeholder]:not([data-placeholder=spacer]){border-radius:6px;background:${colors.fill}!important;color:${colors.secondaryText}!important;font:400 .75rem/1.25 ${SYSTEM_FONT}!important;text-align:center}
[data-placeholder=label]{min-height:1.25em;padding:0 4px;place-content:safe center}
[data-placeholder=large]{min-height:44px;padding:8px;place-content:safe center}
[data-placeholder=large]::before,[data-placeholder=icon]::before{content:"";min-width:16px;height:18px;background:url("${PLACEHOLDER_ICON}") center/contain no-repeat}
[data-placeholder][align=left]{float:left}
[data-placeholder][align=right]{float:right}`;
}

/** Precedes the mail's style sheets, which can override it. */
function buildDefaultCss(body: RenderedBody, colors: DocumentColors): string {
  const hasPageLayout = body.hasOwnColors && body.layoutWidth > 0;
  const fontSizeRules = FONT_ELEMENT_SIZES.map(
    (size, index) => `font[size="${index + 1}"]{font-size:${size}rem}`,
  );
  return `
body{margin:${hasPageLayout ? 8 : 16}px;background:${colors.background};color:${colors.text};font:1rem/${hasPageLayout ? 1.3 : 1.5} ${SYSTEM_FONT};overflow-wrap:break-word}
:where(a[href]){color:${colors.link}}
img{max-width:100%;object-fit:contain;vertical-align:middle}
pre{white-space:pre-wrap;font-size:.875rem}
blockquote{margin:8px 0 8px 16px}
blockquote[type=cite]{margin:8px 0;padding-inline-start:12px;border-inline-start:2px solid rgba(123,135,131,.5)}
[data-plain-text]{white-space:pre-wrap;tab-size:4;unicode-bidi:plaintext}
blockquote>[data-plain-text]{color:${colors.secondaryText}}
[data-quote]>summary{width:fit-content;padding:11px 0;color:${colors.link};font-size:.9375rem;font-weight:600}
${fontSizeRules.join('')}${buildPlaceholderCss(colors)}`;
}

/** Follows the mail's style sheets, so that mail for a desktop window still scrolls and fits. */
function buildOverrideCss(body: RenderedBody): string {
  const themedCss = 'body{margin:16px!important;padding:0!important}img{background:#FFFFFF}';
  return `body{position:relative!important;width:auto!important;min-width:0!important;height:auto!important;overflow:visible!important}${body.hasOwnColors ? '' : themedCss}`;
}

/** An important inline declaration outranks every rule of the mail. */
function buildRootStyle(body: RenderedBody, options: DocumentOptions): string {
  const { themeColors, fontScale, topInset, bottomInset } = options;
  const pageWidth = Math.min(body.layoutWidth, MAX_LAYOUT_WIDTH) + LAYOUT_GUTTER;
  const declarations = [
    `--px:min(1px,100vw/${pageWidth})`,
    ...(body.hasOwnColors ? [] : [`--text:${themeColors.text}`, '--background:transparent']),
    `font-size:${16 * fontScale}px`,
    `padding:${topInset}px 0 ${bottomInset}px`,
    'margin:0',
    'width:auto',
    'height:auto',
    'overflow:auto',
    '-webkit-text-size-adjust:100%',
  ];
  if (!body.hasOwnColors) declarations.push(`background:${themeColors.background}`);
  return declarations.map((declaration) => `${declaration}!important`).join(';');
}

function buildHead(styleSheets: string[]): string {
  return [
    `<head><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta charset="utf-8">',
    '<meta http-equiv="x-dns-prefetch-control" content="off">',
    '<meta name="viewport" content="width=device-width,initial-scale=1,minimum-scale=1">',
    ...styleSheets.map((css) => `<style>${css}</style>`),
    '</head>',
  ].join('');
}

/** Wraps `body` in a complete document that loads nothing and fits any screen width. */
export function buildDocument(body: RenderedBody, options: DocumentOptions): string {
  const colors = body.hasOwnColors ? PAGE_COLORS : options.themeColors;
  const head = buildHead([buildDefaultCss(body, colors), body.css, buildOverrideCss(body)]);
  return `<!DOCTYPE html><html style="${buildRootStyle(body, options)}">${head}<body${body.bodyAttributes}>${body.html}</body></html>`;
}

/** Returns a document that centres the image of `dataUri`, which a web view can then zoom. */
export function buildImageDocument(dataUri: string, backgroundColor: string): string {
  const css = `body{margin:0;min-height:100vh;display:grid;place-items:center;background:${backgroundColor}}img{max-width:100vw;max-height:100vh}`;
  return `<!DOCTYPE html><html>${buildHead([css])}<body><img alt="" src="${dataUri}"></body></html>`;
}
