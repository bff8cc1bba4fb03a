import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { imapDecode, imapEncode } from 'emailjs-utf7';

import type { Encoding } from '../../ports/encoding';

/** Decodes a mailbox name or Gmail label for display. Commands always take the wire name. */
export function decodeMailboxName(encoding: Encoding, wireName: string): string {
  const decodedName = imapDecode(wireName);
  // Some servers send raw UTF-8 or a bare "&", neither of which is modified UTF-7.
  return imapEncode(decodedName) === wireName
    ? decodedName
    : utf8toStringLoose(encoding.encodeLatin1(wireName));
}
