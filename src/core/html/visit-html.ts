import { Parser } from 'htmlparser2';

import type { Steps } from '../steps';

interface HtmlVisitor {
  onOpenTag(name: string, attributes: Record<string, string>): void;
  /** Not called for void elements or `body`. */
  onCloseTag?(name: string): void;
  onText?(text: string): void;
  onStyleSheet(css: string): void;
}

/** Layout engines recurse for each level. Real newsletters stay below 100. */
const MAX_DEPTH = 200;
/** Parsing and sanitizing this many characters takes about 5 ms without a JIT. */
const STEP_LENGTH = 4096;

// No element here changes how a browser tokenizes its content, as svg, math, noscript, textarea and
// style do. A browser therefore finds the same tags in the output, whatever tree it builds of them.
const CONTAINER_ELEMENTS = new Set(
  `a abbr acronym address article aside b bdi bdo big blockquote caption center cite code colgroup
  dd del details dfn dir div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 header i ins
  kbd li main mark menu nav ol p pre q rp rt ruby s samp section small span strike strong sub
  summary sup table tbody td tfoot th thead time tr tt u ul var`.split(/\s+/),
);
const UNCLOSED_ELEMENTS = new Set(['body', 'br', 'col', 'hr', 'img', 'wbr']);

/** Removed with their content. Any other element loses its tags and keeps its content. */
const REMOVED_ELEMENTS = new Set(
  'datalist iframe math noembed noframes script select style svg template title xml'.split(' '),
);

/** Reports the allowed elements of `html` in document order, with balanced tags. */
export function* visitHtml(html: string, visitor: HtmlVisitor): Steps<void> {
  const openElements: ('reported' | 'unwrapped' | 'removed' | 'styleSheet')[] = [];
  let depth = 0;
  let css = '';

  const isInRemovedElement = () => {
    const parent = openElements[openElements.length - 1];
    return parent === 'removed' || parent === 'styleSheet';
  };

  const parser = new Parser({
    onopentag(name, attributes) {
      if (isInRemovedElement()) {
        openElements.push('removed');
      } else if (REMOVED_ELEMENTS.has(name)) {
        openElements.push(name === 'style' ? 'styleSheet' : 'removed');
      } else if (CONTAINER_ELEMENTS.has(name) && depth < MAX_DEPTH) {
        openElements.push('reported');
        depth += 1;
        visitor.onOpenTag(name, attributes);
      } else {
        openElements.push('unwrapped');
        if (UNCLOSED_ELEMENTS.has(name)) visitor.onOpenTag(name, attributes);
      }
    },
    ontext(text) {
      if (openElements[openElements.length - 1] === 'styleSheet') {
        css += text;
      } else if (!isInRemovedElement()) {
        visitor.onText?.(text);
      }
    },
    onclosetag(name) {
      const element = openElements.pop();
      if (element === 'reported') {
        depth -= 1;
        visitor.onCloseTag?.(name);
      } else if (element === 'styleSheet') {
        visitor.onStyleSheet(css);
        css = '';
      }
    },
  });
  for (let offset = 0; offset < html.length; offset += STEP_LENGTH) {
    parser.write(html.slice(offset, offset + STEP_LENGTH));
    yield;
  }
  parser.end();
}
