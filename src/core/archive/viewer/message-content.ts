import {
  type ImageProvider,
  MAX_EMBEDDED_IMAGE_BYTES,
  renderBody,
  type RenderedBody,
} from '../../html/render-body';
import { decodePartBytes, decodePartText, estimateDecodedSize } from '../../mime/decode-part';
import type { LeafPart, ParsedMessage } from '../../mime/types';
import type { Encoding } from '../../ports/encoding';
import { executeSteps, type Steps } from '../../steps';
import { listMessageImages } from '../../storage/remote-images';
import { createTimeSlicer } from '../../time-slicer';
import { truncateText } from '../../truncate-text';
import type { Archive } from '../archive';
import { type Attachment, describeAttachments } from './attachments';
import { type MessageReference, readParsedMessage } from './read-message';

/** The text that a web view lays out without a long stall. HTML can hold images as data URIs. */
const MAX_PLAIN_TEXT_LENGTH = 500_000;
const MAX_HTML_LENGTH = 5_000_000;

export interface MessageContent extends Pick<
  ParsedMessage,
  'subject' | 'from' | 'to' | 'cc' | 'bcc' | 'date' | 'isBodyParsed'
> {
  body: RenderedBody;
  attachments: Attachment[];
  hasText: boolean;
  hasDecodingErrors: boolean;
  /** The body shows only the start of its text. `attachments` lists the parts that were cut. */
  isTruncated: boolean;
}

interface TextPart {
  part: LeafPart;
  isHtml: boolean;
  text: string;
  isTruncated: boolean;
  /** The text holds U+FFFD, so its charset is probably wrong or missing. */
  hasDecodingErrors: boolean;
}

function* decodeBodyParts(parsed: ParsedMessage, encoding: Encoding): Steps<TextPart[]> {
  const remainingLengths = { html: MAX_HTML_LENGTH, plain: MAX_PLAIN_TEXT_LENGTH };
  const textParts: TextPart[] = [];
  for (const part of parsed.bodyParts) {
    const format = part.mimeType === 'text/html' ? 'html' : 'plain';
    const text = yield* decodePartText(parsed, part, encoding);
    const shownText = truncateText(text, remainingLengths[format]);
    remainingLengths[format] -= shownText.length;
    textParts.push({
      part,
      isHtml: format === 'html',
      text: shownText,
      isTruncated: shownText.length < text.length,
      hasDecodingErrors: text.includes('\ufffd'),
    });
  }
  return textParts;
}

/** An image past the size limit maps to no bytes, and a damaged one is left out. */
async function readRemoteImages(
  { database, files }: Archive,
  messageId: number,
): Promise<Map<string, Uint8Array>> {
  const imagesByUrl = new Map<string, Uint8Array>();
  let remainingBytes = MAX_EMBEDDED_IMAGE_BYTES;
  for (const image of await listMessageImages(database, messageId)) {
    const isTooLarge = image.sizeBytes > remainingBytes;
    const bytes = isTooLarge ? new Uint8Array() : await files.readFile(image).catch(() => null);
    if (bytes === null) continue;
    imagesByUrl.set(image.url, bytes);
    remainingBytes -= bytes.length;
  }
  return imagesByUrl;
}

function createImageProvider(
  parsed: ParsedMessage,
  remoteImages: ReadonlyMap<string, Uint8Array>,
  encoding: Encoding,
): ImageProvider {
  const partsByContentId = new Map(parsed.leafParts.map((part) => [part.contentId, part]));
  return {
    getInlineImage(contentId) {
      const part = partsByContentId.get(contentId);
      const isUsable = part && estimateDecodedSize(part) <= MAX_EMBEDDED_IMAGE_BYTES;
      return isUsable ? decodePartBytes(parsed, part, encoding) : null;
    },
    getRemoteImage: (url) => remoteImages.get(url) ?? null,
  };
}

/** The parser leaves referenced images out of the attachments, but the body may not show them. */
function findUnshownImages(parsed: ParsedMessage, body: RenderedBody): LeafPart[] {
  const shownParts = new Map(
    parsed.leafParts
      .filter((part) => body.embeddedContentIds.has(part.contentId ?? ''))
      .map((part) => [part.contentId, part]),
  );
  return parsed.leafParts.filter(
    (part) =>
      part.mimeType.startsWith('image/') &&
      part.contentId !== null &&
      shownParts.get(part.contentId) !== part,
  );
}

/** Decodes no attachment. Throws `messageMissing` or `messageDamaged`. */
export async function loadMessageContent(
  archive: Archive,
  reference: MessageReference,
  charsetOverride: string | null,
): Promise<MessageContent> {
  const { clock, encoding } = archive.ports;
  const parsed = await readParsedMessage(archive, reference, charsetOverride);
  const remoteImages = await readRemoteImages(archive, reference.messageId);
  const yieldIfDue = createTimeSlicer(clock);
  const textParts = await executeSteps(decodeBodyParts(parsed, encoding), yieldIfDue);
  const images = createImageProvider(parsed, remoteImages, encoding);
  const body = await executeSteps(renderBody(textParts, images, encoding), yieldIfDue);

  const truncatedParts = textParts.filter((text) => text.isTruncated).map((text) => text.part);
  const listedParts = new Set([
    ...parsed.attachments,
    ...truncatedParts,
    ...findUnshownImages(parsed, body),
  ]);
  const { subject, from, to, cc, bcc, date, isBodyParsed } = parsed;
  const hasHeaderErrors = `${subject}${from?.name ?? ''}`.includes('\ufffd');
  return {
    subject,
    from,
    to,
    cc,
    bcc,
    date,
    isBodyParsed,
    body,
    attachments: describeAttachments(parsed, listedParts, encoding),
    hasText: textParts.some(({ text }) => text.trim() !== ''),
    hasDecodingErrors: hasHeaderErrors || textParts.some((text) => text.hasDecodingErrors),
    isTruncated: truncatedParts.length > 0,
  };
}
