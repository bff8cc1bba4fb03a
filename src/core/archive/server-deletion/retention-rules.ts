import type { ErrorCode } from '../../errors/archive-error';
import type { MessageMetadata } from '../../imap/commands/fetch';
import { parseMessage } from '../../mime/parse-message';
import type { Encoding } from '../../ports/encoding';
import type { Message } from '../../storage/messages';
import { isPlaceholderMessage } from '../server/exchange';
import type { ServerMailbox } from '../server/server-mailbox';

/** Microsoft Defender replaces attachments with a stub for at most about this long. */
const ATTACHMENT_SCAN_MS = 60 * 60 * 1000;
const SCAN_STUB_FILENAME = /^(ATP|Safe Attachments) Scan In Progress/i;

/** The reasons that still apply in a later run, which therefore cancel a pending deletion. */
export const FINAL_REASONS: ErrorCode[] = [
  'itemNotMail',
  'labelExcluded',
  'mailboxReadOnly',
  'mailboxShared',
  'mailboxUnconfirmed',
  'messageIncomplete',
  'messageRestored',
  'placeholderMessage',
];

// Each check function returns the reason to retain a server copy, or null.

export function checkMailbox(mailbox: ServerMailbox): ErrorCode | null {
  if (mailbox.isShared) return 'mailboxShared';
  if (mailbox.isNonMail) return 'itemNotMail';
  return null;
}

export function checkMessageRow(message: Message, isExchange: boolean): ErrorCode | null {
  if (message.isRestored) return 'messageRestored';
  if (message.isDamaged) return 'messageDamaged';
  // Exchange localizes the names of its non-mail mailboxes, whose items have no Message-ID.
  if (isExchange && message.messageIdHeader === null) return 'itemNotMail';
  return null;
}

export function checkContent(encoding: Encoding, rawMessage: Uint8Array): ErrorCode | null {
  if (isPlaceholderMessage(rawMessage, encoding)) return 'placeholderMessage';
  const { headers, leafParts } = parseMessage(rawMessage, encoding);
  // In Gmail's confidential mode, the body is only a link.
  if (headers.hasField('x-gm-locker')) return 'messageIncomplete';
  const hasScanStub = leafParts.some(({ filename }) => SCAN_STUB_FILENAME.test(filename ?? ''));
  return hasScanStub ? 'messageIncomplete' : null;
}

/** True if Exchange may have been scanning the message's attachments at `time`. */
export function isInScanPeriod({ internalDate }: MessageMetadata, time: number): boolean {
  return internalDate === null || time - internalDate < ATTACHMENT_SCAN_MS;
}
