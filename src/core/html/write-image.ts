import { escapeUTF8 } from 'entities/escape';

import { getImageSize, getImageSource, type ImageSize, isTrackingPixel } from './image-source';
import type { Declaration } from './parse-css';
import type { RenderContext } from './render-context';
import { writeAttributes } from './write-attributes';
import { scaleLayoutLength, writeDeclarations, writeImageWidth } from './write-css';

/** An image that may shrink has no minimum width, so a table would reduce an icon to zero width. */
const MAX_FIXED_WIDTH = 160;
const MAX_SPACER_SIZE = 12;
const MIN_ICON_PLACEHOLDER_SIZE = 72;

/** Keeps the declared proportions when the width shrinks to fit. */
function fitImageStyle(style: string, { width, height }: ImageSize): string {
  if (!width) return style;
  if (width <= MAX_FIXED_WIDTH) return `max-width:none;${style}`;
  return height ? `${style}height:auto;aspect-ratio:${width}/${height};` : style;
}

/** A placeholder is a grid, whose column can shrink inside a table cell as an image does. */
function fitPlaceholderStyle(style: string, { width, height }: ImageSize): string {
  let fittedStyle = style.replace(/display:(inline-)?block/g, 'display:$1grid');
  if (width && width > MAX_FIXED_WIDTH) {
    fittedStyle += `width:fit-content;grid-template-columns:minmax(0,${writeImageWidth(width)});`;
  }
  return height ? `${fittedStyle}height:${scaleLayoutLength(height)};` : fittedStyle;
}

/** Returns the value of `data-placeholder`, which the document's style sheet draws. */
function getPlaceholderKind({ width, height }: ImageSize, alt: string): string {
  const shortestSide = Math.min(width ?? Infinity, height ?? Infinity);
  if (shortestSide <= MAX_SPACER_SIZE) return 'spacer';
  if (width !== null && shortestSide >= MIN_ICON_PLACEHOLDER_SIZE) return 'large';
  return alt === '' ? 'icon' : 'label';
}

/** Returns an `img` with a data URI, a placeholder of its size, or nothing for a tracking pixel. */
export function writeImage(
  attributes: Record<string, string>,
  declarations: Declaration[],
  context: RenderContext,
): string {
  const source = getImageSource(attributes);
  if (isTrackingPixel(source, declarations)) return '';

  const size = getImageSize(declarations);
  const alt = attributes.alt?.trim() ?? '';
  const style = writeDeclarations(declarations, 'image', context);
  const src = source && context.resolveImage(source);
  if (src) {
    const imageAttributes = writeAttributes(attributes, { alt, style: fitImageStyle(style, size) });
    // A data URI holds no character that needs escaping, and can be megabytes long.
    return `<img src="${src}"${imageAttributes}>`;
  }

  const kind = getPlaceholderKind(size, alt);
  const placeholderAttributes = writeAttributes(attributes, {
    style: fitPlaceholderStyle(style, size),
    'data-placeholder': kind,
  });
  return `<span${placeholderAttributes}>${kind === 'spacer' ? '' : escapeUTF8(alt)}</span>`;
}
