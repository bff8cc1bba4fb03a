import { buildMessage, type MessageOptions } from '../../test/build-message';

export interface SampleMessage {
  /** Levels are separated by "/". */
  mailboxName: string;
  rawMessage: Uint8Array;
  flags: string[];
  internalDate: Date;
}

export interface Draft extends MessageOptions {
  mailboxName: string;
  date: Date;
  /** Default: \Seen. */
  flags?: string[];
}

export const SAMPLE_OWNER = { name: 'Nora Lindqvist', address: 'nora@example.com' };
export const OWNER_ADDRESS = `${SAMPLE_OWNER.name} <${SAMPLE_OWNER.address}>`;

export const SEEN = '\\Seen';
export const FLAGGED = '\\Flagged';
export const ANSWERED = '\\Answered';

export function buildSampleMessage(draft: Draft, defaultMessageId: string): SampleMessage {
  return {
    mailboxName: draft.mailboxName,
    rawMessage: buildMessage({ to: OWNER_ADDRESS, messageId: defaultMessageId, ...draft }),
    flags: draft.flags ?? [SEEN],
    internalDate: draft.date,
  };
}
