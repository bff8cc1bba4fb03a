import type { Steps } from '../steps';
import type { PartNode } from './part-tree';
import type { LeafPart } from './types';

/** Types that the viewer shows as text. The message/* types are the reports inside bounces. */
const BODY_TYPES = new Set([
  'text/html',
  'text/plain',
  'text/rfc822-headers',
  'message/delivery-status',
  'message/disposition-notification',
  'message/feedback-report',
  'message/global-delivery-status',
]);
/** Renderings that are shown only in a message with no other body. */
const SECONDARY_BODY_TYPES = new Set([
  'text/enriched',
  'text/richtext',
  'text/markdown',
  'text/watch-html',
  'text/x-amp-html',
]);
const MAX_BLANK_PART_BYTES = 8;
const CONTENT_ID_URL = /^cid:([^\s"'<>)]*)/i;
const MAX_CONTENT_ID_URL_LENGTH = 1000;

interface PartRoles {
  bodyParts: LeafPart[];
  attachments: LeafPart[];
}

const isHtml = (part: LeafPart) => part.mimeType === 'text/html';
const getLength = (part: LeafPart) => part.endOffset - part.startOffset;

/** Prefers HTML, then the later alternative, and skips those that hold only line breaks. */
function chooseAlternative(alternatives: LeafPart[][]): LeafPart[] {
  const candidates = alternatives.filter((parts) => parts.length > 0).reverse();
  const hasContent = (part: LeafPart) => getLength(part) > MAX_BLANK_PART_BYTES;
  return (
    candidates.find((parts) => parts.some((part) => isHtml(part) && hasContent(part))) ??
    candidates.find((parts) => parts.some(hasContent)) ??
    candidates.find((parts) => parts.some(isHtml)) ??
    candidates[0] ??
    []
  );
}

/** Adds to `contentIds` the target of each cid: URL (RFC 2392) in `html`. */
function collectContentIds(html: string, contentIds: Set<string>): void {
  const lowerCaseHtml = html.toLowerCase();
  let index = lowerCaseHtml.indexOf('cid:');
  while (index !== -1) {
    const url = html.slice(index, index + MAX_CONTENT_ID_URL_LENGTH);
    const contentId = CONTENT_ID_URL.exec(url)?.[1] ?? '';
    contentIds.add(contentId.replaceAll('%40', '@'));
    index = lowerCaseHtml.indexOf('cid:', index + 'cid:'.length + contentId.length);
  }
}

/**
 * Decides which leaves are displayed and which are listed. An image is left out of the list only
 * if a displayed HTML part refers to it, so that the user can reach every image.
 */
export function* assignPartRoles(
  root: PartNode,
  leafParts: ReadonlyMap<PartNode, LeafPart>,
  readContent: (part: LeafPart) => Steps<string>,
): Steps<PartRoles> {
  const parts = [...leafParts.values()];
  const renderings = new Set<LeafPart>();

  function selectBodyParts(node: PartNode, isLeading: boolean): LeafPart[] {
    const part = leafParts.get(node);
    if (!part) {
      return node.mimeType === 'multipart/alternative'
        ? chooseAlternative(node.children.map((child) => selectBodyParts(child, isLeading)))
        : node.children.flatMap((child, index) => selectBodyParts(child, isLeading && index === 0));
    }
    // Some senders give the body a file name; any later text with a name is a file.
    const isFile = part.hasAttachmentDisposition || (part.filename !== null && !isLeading);
    if (isFile || !(BODY_TYPES.has(part.mimeType) || SECONDARY_BODY_TYPES.has(part.mimeType))) {
      return [];
    }
    renderings.add(part);
    return BODY_TYPES.has(part.mimeType) ? [part] : [];
  }

  const primaryParts = selectBodyParts(root, true);
  const bodyParts = primaryParts.length > 0 ? primaryParts : [...renderings];
  const files = parts.filter(
    (part) => !renderings.has(part) && (getLength(part) > 0 || part.filename !== null),
  );

  const isInlineImage = (part: LeafPart) =>
    part.contentId !== null && !part.hasAttachmentDisposition && part.mimeType.startsWith('image/');
  const embeddedIds = new Set<string>();
  if (files.some(isInlineImage)) {
    for (const part of bodyParts.filter(isHtml)) {
      collectContentIds(yield* readContent(part), embeddedIds);
    }
  }
  const isEmbedded = (part: LeafPart) =>
    isInlineImage(part) && embeddedIds.has(part.contentId ?? '');
  return { bodyParts, attachments: files.filter((part) => !isEmbedded(part)) };
}
