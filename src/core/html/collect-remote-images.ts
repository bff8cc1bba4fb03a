import type { Steps } from '../steps';
import { getElementStyle } from './element-style';
import {
  getImageSource,
  type ImageSource,
  isTrackingPixel,
  parseImageSource,
} from './image-source';
import { type Declaration, parseStyleAttribute, parseStyleSheet } from './parse-css';
import { visitHtml } from './visit-html';

/** Parsing CSS is the slowest step, and most of it refers to no image. */
const hasUrl = (css: string) => css.toLowerCase().includes('url(');

/** Returns the URL of each remote image that `sanitizeHtml` would display, once, in order. */
export function* collectRemoteImageUrls(html: string): Steps<string[]> {
  const urls = new Set<string>();

  const addSource = (source: ImageSource | null) => {
    if (source?.type === 'remote') urls.add(source.url);
  };
  const addCssImages = (declarations: Declaration[]) => {
    for (const component of declarations.flatMap((declaration) => declaration.components)) {
      if (component.type === 'url') addSource(parseImageSource(component.url));
    }
  };

  yield* visitHtml(html, {
    onOpenTag(name, attributes) {
      const declarations = getElementStyle(name, attributes, (css) =>
        name === 'img' || hasUrl(css) ? parseStyleAttribute(css) : [],
      );
      const source = name === 'img' ? getImageSource(attributes) : null;
      if (isTrackingPixel(source, declarations)) return;
      addCssImages(declarations);
      addSource(source);
    },
    onStyleSheet(css) {
      if (!hasUrl(css)) return;
      for (const rule of parseStyleSheet(css).flatMap((group) => group.rules)) {
        addCssImages(rule.declarations);
      }
    },
  });
  return [...urls];
}
