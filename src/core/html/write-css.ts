import { parseImageSource } from './image-source';
import {
  type Component,
  type Declaration,
  getKeyword,
  getPixels,
  type RuleGroup,
} from './parse-css';
import type { RenderContext } from './render-context';

/** What a declaration styles. A rule under a width media query already suits the screen. */
type StyleTarget = 'block' | 'cell' | 'image' | 'responsiveRule';

/** A block this wide is the page of a newsletter, not a column in it. */
const MIN_CONTAINER_WIDTH = 500;
const BASE_FONT_SIZE = 16;
const MIN_FONT_SIZE = 12;
/** Smaller text is a spacer or a hidden preview line. */
const MIN_VISIBLE_FONT_SIZE = 7;

const FONT_PROPERTY = /^(font|font-size|line-height)$/;
const LAYOUT_PROPERTY = /^(width|min-width|left|right|top|margin.*|padding.*)$/;
const INHERITED_KEYWORD = /^(inherit|initial|unset|revert|none|transparent|currentcolor)$/;
const BLACK = /^(black|windowtext|#[0-3]{3}|#([0-3][0-9a-f]){3}|rgb\(([1-5]?\d,){2}[1-5]?\d\))$/;
const WHITE = /^(white|window|#fff|#ffffff|rgb\(255,255,255\))$/;

const roundLength = (value: number) => Math.round(value * 1000) / 1000;

/** The document defines `--px` as the fraction of a pixel at which the layout fits the screen. */
export const scaleLayoutLength = (pixels: number) => `calc(${roundLength(pixels)}*var(--px))`;

/** A page-wide image is not scaled: its maximum width makes it fill the page exactly. */
export function writeImageWidth(pixels: number): string {
  return pixels >= MIN_CONTAINER_WIDTH ? `${roundLength(pixels)}px` : scaleLayoutLength(pixels);
}

/** Text follows the user's text size through `rem`. Only headings shrink with the layout. */
function scaleFontLength(pixels: number): string {
  if (pixels < MIN_VISIBLE_FONT_SIZE) return `${roundLength(pixels)}px`;
  if (pixels <= BASE_FONT_SIZE) {
    return `${roundLength(Math.max(pixels, MIN_FONT_SIZE) / BASE_FONT_SIZE)}rem`;
  }
  return `calc(1rem + ${roundLength(pixels - BASE_FONT_SIZE)}*var(--px))`;
}

function writeLength(pixels: number, property: string, target: StyleTarget): string {
  if (FONT_PROPERTY.test(property)) return scaleFontLength(pixels);
  if (target === 'image' && property === 'width') return writeImageWidth(pixels);
  if (target === 'image' && property === 'max-width') return `min(${roundLength(pixels)}px,100%)`;
  const isScaled = LAYOUT_PROPERTY.test(property) || (property === 'height' && target === 'image');
  return isScaled && target !== 'responsiveRule'
    ? scaleLayoutLength(pixels)
    : `${roundLength(pixels)}px`;
}

function writeCssImage(url: string, context: RenderContext): string {
  const source = parseImageSource(url);
  const dataUri = source && context.resolveImage(source);
  return dataUri ? `url("${dataUri}")` : 'none';
}

/** Black text and white backgrounds refer to variables that only a themed document defines. */
function adaptColor(declaration: Declaration, value: string, context: RenderContext): string {
  const keyword = getKeyword(declaration) ?? value;
  const isText = declaration.property === 'color';
  if (isText && BLACK.test(keyword)) return `var(--text,${value})`;
  if (!isText && WHITE.test(keyword)) return `var(--background,${value})`;
  if (!INHERITED_KEYWORD.test(keyword)) context.hasOwnColors = true;
  return value;
}

function writeValue(declaration: Declaration, target: StyleTarget, context: RenderContext): string {
  const { property, components } = declaration;
  const writeComponent = (component: Component) => {
    if (component.type === 'url') return writeCssImage(component.url, context);
    if (component.type === 'length') return writeLength(component.pixels, property, target);
    return component.text;
  };
  const value = components.map(writeComponent).join(' ');

  switch (property) {
    case 'color':
    case 'background':
    case 'background-color':
    case 'background-image':
      return adaptColor(declaration, value, context);
    case 'white-space':
      return value.replace(/^nowrap$/i, 'normal').replace(/^pre$/i, 'pre-wrap');
    case 'font-family':
      // Phones lack most desktop fonts, and the default fallback is a serif.
      return INHERITED_KEYWORD.test(value.toLowerCase()) ? value : `${value},sans-serif`;
    default:
      return value;
  }
}

function writeDeclaration(
  declaration: Declaration,
  target: StyleTarget,
  context: RenderContext,
): string {
  const { property, isImportant } = declaration;
  const end = isImportant ? '!important;' : ';';
  const value = writeValue(declaration, target, context);

  const isWidth = property === 'width' || property === 'min-width';
  if (isWidth && (target === 'block' || target === 'cell')) {
    const width = getPixels(declaration) ?? 0;
    context.layoutWidth = Math.max(context.layoutWidth, width);
    if (width >= MIN_CONTAINER_WIDTH && property === 'min-width') return '';
    if (width >= MIN_CONTAINER_WIDTH && target === 'block') {
      return `width:100%${end}max-width:${roundLength(width)}px${end}`;
    }
  }
  return `${property}:${value}${end}`;
}

/** Serializes `declarations`, adapted to the screen width, the text size and the theme. */
export function writeDeclarations(
  declarations: Declaration[],
  target: StyleTarget,
  context: RenderContext,
): string {
  return declarations.map((declaration) => writeDeclaration(declaration, target, context)).join('');
}

function writeRuleGroup({ mediaQuery, rules }: RuleGroup, context: RenderContext): string {
  const target = mediaQuery?.includes('width') ? 'responsiveRule' : 'block';
  const css = rules
    .map((rule) => `${rule.selector}{${writeDeclarations(rule.declarations, target, context)}}`)
    .join('');
  return mediaQuery === null ? css : `@media ${mediaQuery}{${css}}`;
}

/** Serializes `groups` as the content of a `style` element. */
export function writeStyleSheet(groups: RuleGroup[], context: RenderContext): string {
  const css = groups.map((group) => writeRuleGroup(group, context)).join('');
  // An HTML parser ends the element at "</style", even inside a CSS string.
  return css.replaceAll('<', '\\3c ');
}
