import type { Steps } from '../steps';

const SIGNATURE_SEPARATOR = '-- ';
const STEP_LINE_COUNT = 2000;

/** Joins the soft line breaks of format=flowed text (RFC 3676). Lines of the result end with LF. */
export function* unwrapFlowedText(text: string, deletesSpace: boolean): Steps<string> {
  const paragraphs: string[] = [];
  let paragraph: string | null = null;
  let paragraphDepth = 0;
  let lineCount = 0;

  for (const rawLine of text.split('\n')) {
    if (++lineCount % STEP_LINE_COUNT === 0) yield;
    const line = rawLine.endsWith('\r') ? rawLine.slice(0, -1) : rawLine;
    let depth = 0;
    while (line[depth] === '>') {
      depth++;
    }
    const content = line.slice(line[depth] === ' ' ? depth + 1 : depth);
    if (paragraph !== null && (depth !== paragraphDepth || content === SIGNATURE_SEPARATOR)) {
      paragraphs.push(paragraph);
      paragraph = null;
    }
    const isFlowed = content.endsWith(' ') && content !== SIGNATURE_SEPARATOR;
    paragraph ??= depth === 0 ? '' : `${line.slice(0, depth)} `;
    paragraph += isFlowed && deletesSpace ? content.slice(0, -1) : content;
    paragraphDepth = depth;
    if (!isFlowed) {
      paragraphs.push(paragraph);
      paragraph = null;
    }
  }
  if (paragraph !== null) {
    paragraphs.push(paragraph);
  }
  return paragraphs.join('\n');
}
