import { decodeHTML } from 'entities/decode';

/** Elements that a word can span. Every other tag separates words. */
const INLINE_ELEMENTS = new Set(
  'a abbr b bdi bdo big cite code del em font i ins kbd mark nobr q s small span strike strong sub sup tt u wbr'.split(
    ' ',
  ),
);
/** Elements whose content is not rendered. */
const UNRENDERED_ELEMENTS = new Set(['script', 'style', 'title']);

/** Returns the text of `html`, with a space wherever markup separates words. */
export function convertHtmlToText(html: string): string {
  let text = '';
  let offset = 0;
  for (let index = html.indexOf('<'); index !== -1; index = html.indexOf('<', offset)) {
    text += html.slice(offset, index);
    const closer = html.startsWith('<!--', index) ? '-->' : '>';
    const endIndex = html.indexOf(closer, index + 1);
    offset = endIndex === -1 ? html.length : endIndex + closer.length;
    const name = /^<\/?(\w*)/.exec(html.slice(index, index + 12))?.[1]?.toLowerCase() ?? '';
    if (UNRENDERED_ELEMENTS.has(name) && html[index + 1] !== '/') {
      const closeIndex = html.indexOf('</', offset);
      offset = closeIndex === -1 ? html.length : closeIndex;
    } else if (!INLINE_ELEMENTS.has(name)) {
      text += ' ';
    }
  }
  return decodeHTML(text + html.slice(offset));
}
