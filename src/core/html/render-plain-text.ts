import { escapeUTF8 } from 'entities/escape';
import { find as findLinks } from 'linkifyjs';

import { convertLines, type Steps } from '../steps';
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

function* renderUnquotedLines(lines: string[]): Steps<string> {
  const html = yield* convertLines(lines.join('\n'), (section) =>
    section.split('\n').map(renderLine).join('\n'),
  );
  return `<div data-plain-text dir="auto">${html}\n</div>`;
}

function* renderQuote(lines: string[], depth: number): Steps<string> {
  const unquotedLines = lines.map((line) => line.slice(line.startsWith('> ') ? 2 : 1));
  const html = `<blockquote type="cite">${yield* renderLines(unquotedLines, depth + 1)}</blockquote>`;
  const isCollapsed = depth === 0 && lines.length > MAX_EXPANDED_QUOTE_LINE_COUNT;
  return isCollapsed ? `<details data-quote><summary>Quoted text</summary>${html}</details>` : html;
}

function* renderLines(lines: string[], depth: number): Steps<string> {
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
  let html = '';
  for (const block of blocks) {
    html += yield* block.isQuote
      ? renderQuote(block.lines, depth)
      : renderUnquotedLines(block.lines);
    yield;
  }
  return html;
}

/** Returns HTML that shows `text` with links, and with long quotes collapsed. */
export function renderPlainText(text: string): Steps<string> {
  return renderLines(text.trimEnd().replaceAll('\r\n', '\n').split('\n'), 0);
}
