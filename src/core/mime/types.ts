import type { HeaderFields } from './header-fields';

export interface Address {
  /** Decoded display name, or an empty string. */
  name: string;
  address: string;
}

/** A part with no child parts. An attached message is a leaf. */
export interface LeafPart {
  /** Lower case, such as "text/plain". */
  mimeType: string;
  /** Lower case, such as "base64". */
  transferEncoding: string;
  /** The declared label, unnormalized. */
  charset: string | null;
  /** The text has soft line breaks (RFC 3676); "flowedDelsp" also deletes the space before each. */
  textFormat: 'fixed' | 'flowed' | 'flowedDelsp';
  /** The part has `Content-Disposition: attachment`. */
  hasAttachmentDisposition: boolean;
  filename: string | null;
  /** Without angle brackets. */
  contentId: string | null;
  /** Byte range of the transfer-encoded content in the raw message. */
  startOffset: number;
  endOffset: number;
}

export interface ParsedMessage {
  rawMessage: Uint8Array;
  /** The user's choice, which replaces the charset of every text part and raw 8-bit header. */
  charsetOverride: string | null;
  headers: HeaderFields;
  /** Without angle brackets, comments and whitespace. Null if the header is missing or empty. */
  messageId: string | null;
  subject: string;
  from: Address | null;
  to: Address[];
  cc: Address[];
  bcc: Address[];
  /** The Date header, else the newest Received date, in milliseconds since the Unix epoch. */
  date: number | null;
  /** False if the structure exceeds `MAX_MIME_DEPTH` or `MAX_MIME_PART_COUNT`. */
  isBodyParsed: boolean;
  /** Every leaf in file order. Only multipart preambles and epilogues are in no leaf. */
  leafParts: LeafPart[];
  /** The leaves to display, in order. Every type other than text/html is plain text. */
  bodyParts: LeafPart[];
  /** The leaves to list as attachments. Excludes images that an HTML body embeds. */
  attachments: LeafPart[];
}
