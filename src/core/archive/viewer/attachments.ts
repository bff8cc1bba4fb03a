import { decodePartBytes, estimateDecodedSize } from '../../mime/decode-part';
import { isAttachedMessage } from '../../mime/leaf-part';
import { parseMessage } from '../../mime/parse-message';
import type { LeafPart, ParsedMessage } from '../../mime/types';
import type { Encoding } from '../../ports/encoding';
import { toSafeFilename } from '../temporary-files';

export interface Attachment {
  /** Index in the `leafParts` of the message that holds it. */
  partIndex: number;
  /** Safe to display and to write. */
  filename: string;
  mimeType: string;
  sizeBytes: number;
  /** `image` has a preview, `message` opens in the viewer, and `file` opens in another app. */
  kind: 'image' | 'message' | 'file';
}

/** The formats that every supported web view decodes. */
const IMAGE_TYPE = /^image\/(p?jpe?g|(x-)?png|gif|webp|bmp)$/;
const IMAGE_FILENAME = /\.(jpe?g|png|gif|webp|bmp)$/i;
const MAX_SUBJECT_SCAN_BYTES = 64 * 1024;

/** Other apps choose how to open a file by its extension. */
const EXTENSIONS = new Map([
  ['application/ics', 'ics'],
  ['application/ms-tnef', 'dat'],
  ['application/pdf', 'pdf'],
  ['application/pgp-signature', 'asc'],
  ['application/pkcs7-mime', 'p7m'],
  ['application/pkcs7-signature', 'p7s'],
  ['application/zip', 'zip'],
  ['image/bmp', 'bmp'],
  ['image/gif', 'gif'],
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['text/calendar', 'ics'],
  ['text/html', 'html'],
  ['text/plain', 'txt'],
  ['text/vcard', 'vcf'],
  ['text/x-vcard', 'vcf'],
]);

function getKind(part: LeafPart): Attachment['kind'] {
  if (isAttachedMessage(part)) return 'message';
  return IMAGE_TYPE.test(part.mimeType) || IMAGE_FILENAME.test(part.filename ?? '')
    ? 'image'
    : 'file';
}

function getFilename(parsed: ParsedMessage, part: LeafPart, encoding: Encoding): string {
  if (isAttachedMessage(part) && part.filename === null) {
    const header = decodePartBytes(parsed, part, encoding).subarray(0, MAX_SUBJECT_SCAN_BYTES);
    return `${parseMessage(header, encoding).subject || 'Attached message'}.eml`;
  }
  const filename = part.filename ?? 'Attachment';
  const extension = isAttachedMessage(part) ? 'eml' : EXTENSIONS.get(part.mimeType);
  return extension && !/\.\w{1,16}$/.test(filename) ? `${filename}.${extension}` : filename;
}

/** Describes those of the message's leaves that are in `parts`, in file order. */
export function describeAttachments(
  parsed: ParsedMessage,
  parts: ReadonlySet<LeafPart>,
  encoding: Encoding,
): Attachment[] {
  return parsed.leafParts.flatMap((part, partIndex) => {
    if (!parts.has(part)) return [];
    return {
      partIndex,
      filename: toSafeFilename(getFilename(parsed, part, encoding)),
      mimeType: part.mimeType,
      sizeBytes: estimateDecodedSize(part),
      kind: getKind(part),
    };
  });
}
