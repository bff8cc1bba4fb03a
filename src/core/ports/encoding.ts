/** Conversions that Hermes can only do at speed through a native call. */
export interface Encoding {
  /** Returns one character per byte, with the byte's value as its code. */
  decodeLatin1(bytes: Uint8Array): string;
  /** Inverse of `decodeLatin1`. Every character code in `text` must be below 256. */
  encodeLatin1(text: string): Uint8Array;
  /**
   * Decodes one base64 sequence, with or without padding, and ignores ASCII whitespace. For any
   * other input it may throw or return partial output.
   */
  decodeBase64(text: string): Uint8Array;
  encodeBase64(bytes: Uint8Array): string;
  encodeUtf8(text: string): Uint8Array;
}
