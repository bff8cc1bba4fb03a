import { escapeUTF8 } from 'entities/escape';

import type { Steps } from '../steps';
import { getElementStyle } from './element-style';
import { type Declaration, parseStyleAttribute, parseStyleSheet } from './parse-css';
import type { RenderContext } from './render-context';
import { parseLinkUrl } from './urls';
import { visitHtml } from './visit-html';
import { writeAttributes } from './write-attributes';
import { writeDeclarations, writeStyleSheet } from './write-css';
import { writeImage } from './write-image';

export interface SanitizedHtml {
  html: string;
  css: string;
  /** The serialized attributes of the first `body` tag, or an empty string. */
  bodyAttributes: string;
}

const CELL_ELEMENTS = new Set(['col', 'td', 'th']);
const LONG_WORD_SEGMENT = /[!-~\u00a0]{24}(?=[!-~\u00a0]{4})/g;

/** A table grows to its longest word whatever `overflow-wrap: break-word` says. */
function writeText(text: string): string {
  let html = '';
  let offset = 0;
  for (const match of text.matchAll(LONG_WORD_SEGMENT)) {
    const endOffset = match.index + match[0].length;
    html += `${escapeUTF8(text.slice(offset, endOffset))}<wbr>`;
    offset = endOffset;
  }
  return html + escapeUTF8(text.slice(offset));
}

/** Newsletters repeat a few style attributes hundreds of times. */
function createCachedStyleParser(): (css: string) => Declaration[] {
  const cache = new Map<string, Declaration[]>();
  return (css) => {
    const declarations = cache.get(css) ?? parseStyleAttribute(css);
    cache.set(css, declarations);
    return declarations;
  };
}

/**
 * Rebuilds `source` from its allowed elements, attributes and CSS. No markup is copied, so the
 * result runs no script and refers to no resource other than data URIs.
 */
export function* sanitizeHtml(source: string, context: RenderContext): Steps<SanitizedHtml> {
  const parseStyle = createCachedStyleParser();
  const chunks: string[] = [];
  const styleSheets: string[] = [];
  let bodyAttributes = '';
  // The parser splits text at each entity, and a long word can span the pieces.
  let pendingText = '';

  const appendMarkup = (markup: string) => {
    chunks.push(writeText(pendingText), markup);
    pendingText = '';
  };

  yield* visitHtml(source, {
    onOpenTag(name, attributes) {
      const declarations = getElementStyle(name, attributes, parseStyle);
      if (name === 'img') {
        appendMarkup(writeImage(attributes, declarations, context));
        return;
      }
      const serializedAttributes = writeAttributes(attributes, {
        href: name === 'a' ? parseLinkUrl(attributes.href ?? '')?.href : undefined,
        style: writeDeclarations(declarations, CELL_ELEMENTS.has(name) ? 'cell' : 'block', context),
      });
      if (name === 'body') {
        bodyAttributes ||= serializedAttributes;
      } else {
        appendMarkup(`<${name}${serializedAttributes}>`);
      }
    },
    onCloseTag: (name) => appendMarkup(`</${name}>`),
    onText(text) {
      pendingText += text;
    },
    onStyleSheet(css) {
      styleSheets.push(writeStyleSheet(parseStyleSheet(css), context));
    },
  });
  chunks.push(writeText(pendingText));

  return { html: chunks.join(''), css: styleSheets.join(''), bodyAttributes };
}
