import { escapeUTF8 } from 'entities/escape';
import { find as findLinks } from 'linkifyjs';

import { parseLinkUrl } from './urls';

const MAX_QUOTE_DEPTH = 8;
/** A short quote gives the context of an inline reply, so it stays visible. */
const MAX_EXPANDED_QUOTE_LINE_COUNT = 4;
/** linkifyjs is slow without a JIT, so it sees only the words that could be a link. */
const LINK_HINT = /[^.]\.[^.\s]|:\/\//;

function renderWord(word: string): string {
  if (!LINK_HINT.test(word)) return escapeUTF8(word);

  let html = '';
  let offset = 0;
  for (const link of findLinks(word, { defaultProtocol: 'https' })) {
    const url = parseLinkUrl(link.href);
    if (url === null) continue;
    html += escapeUTF8(word.slice(offset, link.start));
    html += `<a href="${escapeUTF8(url.href)}">${escapeUTF8(link.value)}</a>`;
    offset = link.end;
  }
  return html + escapeUTF8(word.slice(offset));
}

function renderLine(line: string): string {
  return LINK_HINT.test(line) ? line.split(' ').map(renderWord).join(' ') : escapeUTF8(line);
}

function renderQuote(lines: string[], depth: number): string {
  const unquotedLines = lines.map((line) => line.slice(line.startsWith('> ') ? 2 : 1));
  const html = `<blockquote type="cite">${renderLines(unquotedLines, depth + 1)}</blockquote>`;
  const isCollapsed = depth === 0 && lines.length > MAX_EXPANDED_QUOTE_LINE_COUNT;
  return isCollapsed ? `<details data-quote><summary>Quoted text</summary>${html}</details>` : html;
}

function renderLines(lines: string[], depth: number): string {
  const blocks: { isQuote: boolean; lines: string[] }[] = [];
  for (const line of lines) {
    const isQuote = depth < MAX_QUOTE_DEPTH && line.startsWith('>');
    const lastBlock = blocks[blocks.length - 1];
    if (lastBlock?.isQuote === isQuote) {
      lastBlock.lines.push(line);
    } else {
      blocks.push({ isQuote, lines: [line] });
    }
  }
  return blocks
    .map((block) =>
      block.isQuote
        ? renderQuote(block.lines, depth)
        : `<div data-plain-text dir="auto">${block.lines.map(renderLine).join('\n')}\n</div>`,
    )
    .join('');
}

/** Returns HTML that shows `text` with links, and with long quotes collapsed. */
export function renderPlainText(text: string): string {
  return renderLines(text.trimEnd().replaceAll('\r\n', '\n').split('\n'), 0);
}
