import { getErrorCode } from '../../errors/archive-error';
import { fetchMetadata, type MessageMetadata } from '../../imap/commands/fetch';
import { searchUidsNearTimeRange } from '../../imap/commands/search';
import type { ImapConnection, MailboxIdentity } from '../../imap/connection';
import { hasFlag } from '../../imap/flags';
import { parseMessageInSteps } from '../../mime/parse-message';
import type { Ports } from '../../ports/ports';
import { executeSteps, type Steps } from '../../steps';
import type { Message } from '../../storage/messages';
import { computeFingerprints, fetchWireMessage } from '../server/message-fingerprints';
import { ensureMailboxOpen } from '../server/scan-mailbox';
import type { ServerSession } from '../server/server-session';
import { clampToServerTime, getUploadDate } from './upload-date';

/** Leaves one reconnection, in case the candidate itself is what ends the connection. */
const MAX_FETCH_ATTEMPT_COUNT = 2;

/** What Exchange keeps when it rewrites a message. */
export interface CandidateIdentity {
  uid: number;
  messageId: string | null;
  subject: string;
}

function* readIdentity(
  { encoding }: Ports,
  uid: number,
  wireMessage: Uint8Array,
): Steps<CandidateIdentity | null> {
  try {
    const { messageId, subject } = yield* parseMessageInSteps(wireMessage, encoding);
    return { uid, messageId, subject };
  } catch {
    // The server's other mail may exceed the parser's limits.
    return null;
  }
}

/**
 * Finds the copies that a mailbox already has. Message-ID cannot decide that: some messages have
 * none and different messages share one. So a server message with the same size or INTERNALDATE is
 * downloaded, at most once, and compared.
 */
export class DestinationIndex {
  /** The UIDs that have not been downloaded, by "size N" and by "date N". */
  private readonly candidateUidsByKey = new Map<string, number[]>();
  private readonly downloadedUids = new Set<number>();
  private readonly fingerprints = new Set<string>();
  private readonly internalDatesByUid = new Map<number, number | null>();
  private readonly identitiesByDate = new Map<number | null, CandidateIdentity[]>();

  constructor(
    private readonly ports: Ports,
    private readonly session: ServerSession,
    private readonly destination: MailboxIdentity,
    private readonly onProgress: () => Promise<void>,
  ) {}

  /** Indexes the server messages near the dates of `messages`, including new arrivals. */
  async loadCandidates(messages: readonly Message[]): Promise<void> {
    const times = messages
      .flatMap((message) => [getUploadDate(message), clampToServerTime(message.date, message)])
      .sort((left, right) => left - right);
    const [startTime = 0, endTime = 0] = [times[0], times.at(-1)];
    await this.execute(async (connection) => {
      const uids = await searchUidsNearTimeRange(connection, startTime, endTime + 1);
      const newUids = uids.filter((uid) => !this.internalDatesByUid.has(uid));
      await fetchMetadata(connection, newUids, (metadata) => this.addCandidate(metadata));
    });
  }

  /** `recordedUids` are the UIDs under which the archive has seen `message` in this mailbox. */
  async hasCopy(
    message: Message,
    wireMessage: Uint8Array,
    recordedUids: readonly number[],
  ): Promise<boolean> {
    if (recordedUids.some((uid) => this.internalDatesByUid.has(uid))) return true;
    for (const key of [`date ${getUploadDate(message)}`, `size ${wireMessage.length}`]) {
      for (const uid of this.candidateUidsByKey.get(key) ?? []) await this.downloadCandidate(uid);
      this.candidateUidsByKey.delete(key);
    }
    if (this.fingerprints.size === 0) return false;
    const fingerprints = await executeSteps(
      computeFingerprints(this.ports, wireMessage),
      this.onProgress,
    );
    return fingerprints.some((value) => this.fingerprints.has(value));
  }

  /** Must follow `hasCopy`. Returns the server messages that have the upload date of `message`. */
  listCandidates(message: Message): readonly CandidateIdentity[] {
    return this.identitiesByDate.get(getUploadDate(message)) ?? [];
  }

  private addCandidate({ uid, flags, sizeBytes, internalDate }: MessageMetadata): void {
    // The next expunge removes a flagged copy, so it does not count.
    if (hasFlag(flags, '\\Deleted')) return;
    this.internalDatesByUid.set(uid, internalDate);
    for (const key of [`date ${internalDate}`, `size ${sizeBytes}`]) {
      const uids = this.candidateUidsByKey.get(key) ?? [];
      this.candidateUidsByKey.set(key, uids);
      uids.push(uid);
    }
  }

  private async downloadCandidate(uid: number): Promise<void> {
    if (this.downloadedUids.has(uid)) return;
    try {
      const wireMessage = await this.execute(
        (connection) => fetchWireMessage(connection, uid, this.onProgress),
        MAX_FETCH_ATTEMPT_COUNT,
      );
      if (wireMessage) await executeSteps(this.addDownload(uid, wireMessage), this.onProgress);
    } catch (error) {
      // Dovecot answers BYE for an unreadable message, which is no usable copy.
      if (this.session.hasFailed || getErrorCode(error) !== 'serverDisconnected') throw error;
    }
    this.downloadedUids.add(uid);
  }

  private *addDownload(uid: number, wireMessage: Uint8Array): Steps<void> {
    const fingerprints = yield* computeFingerprints(this.ports, wireMessage);
    for (const value of fingerprints) this.fingerprints.add(value);
    const identity = yield* readIdentity(this.ports, uid, wireMessage);
    if (identity === null) return;
    const internalDate = this.internalDatesByUid.get(uid) ?? null;
    const identities = this.identitiesByDate.get(internalDate) ?? [];
    this.identitiesByDate.set(internalDate, identities);
    identities.push(identity);
  }

  private execute<Result>(
    task: (connection: ImapConnection) => Promise<Result>,
    maxAttemptCount?: number,
  ): Promise<Result> {
    return this.session.execute(async (connection) => {
      await ensureMailboxOpen(connection, this.destination);
      return task(connection);
    }, maxAttemptCount);
  }
}
