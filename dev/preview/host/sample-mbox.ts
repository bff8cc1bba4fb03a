import { concatenateBytes } from '../../../src/core/bytes';
import { formatMboxEntry } from '../../../src/core/mbox/format-mbox-entry';
import { nodeEncoding } from '../../node/encoding';
import { generateSampleMail } from '../../sample-mail/generate-sample-mail';

/** Has its own seed, so that its messages are no duplicates of the sample account's. */
export function createSampleMbox(): Uint8Array {
  return concatenateBytes(
    Array.from(generateSampleMail({ count: 120, seed: 3 }), ({ rawMessage, internalDate }) =>
      formatMboxEntry(nodeEncoding, rawMessage, internalDate.getTime()),
    ),
  );
}
