import { CommandError } from './command';
import type { FakeMailbox, FakeMessage } from './fake-mailbox';
import { includesNumber, parseSequenceSet } from './wire-format';

export interface SelectedMessage {
  sequenceNumber: number;
  message: FakeMessage;
  /** The flags that the client last saw. */
  reportedFlags: readonly string[];
}

/** A session's view of a mailbox, which lags behind other clients until `collectUpdates`. */
export class Selection {
  entries: SelectedMessage[] = [];
  private revision: number;
  private uidNext: number;

  constructor(
    readonly mailbox: FakeMailbox,
    readonly isReadOnly: boolean,
    windowSize: number,
  ) {
    this.revision = mailbox.revision;
    this.uidNext = mailbox.uidNext;
    this.appendEntries(mailbox.messages.slice(-windowSize));
  }

  get largestUid(): number {
    return this.entries.at(-1)?.message.uid ?? 0;
  }

  isExpunged(message: FakeMessage): boolean {
    return !this.mailbox.findMessage(message.uid);
  }

  findByUids(sequenceSet: string): SelectedMessage[] {
    const ranges = parseSequenceSet(sequenceSet, this.largestUid);
    const smallestUid = Math.min(...ranges.map(([first]) => first));
    const largestUid = Math.max(...ranges.map(([, last]) => last));
    return this.entries.filter(
      ({ message: { uid } }) =>
        uid >= smallestUid && uid <= largestUid && includesNumber(ranges, uid),
    );
  }

  findBySequenceNumbers(sequenceSet: string): SelectedMessage[] {
    const ranges = parseSequenceSet(sequenceSet, this.entries.length);
    if (ranges.some(([first, last]) => first < 1 || last > this.entries.length)) {
      throw new CommandError('BAD', 'Invalid messageset.');
    }
    return this.entries.filter((entry) => includesNumber(ranges, entry.sequenceNumber));
  }

  /** Catches up with the mailbox and returns the untagged responses that report the changes. */
  collectUpdates(): string[] {
    if (this.revision === this.mailbox.revision) return [];
    this.revision = this.mailbox.revision;
    return [...this.collectExpunges(), ...this.collectFlagChanges(), ...this.collectArrivals()];
  }

  private collectExpunges(): string[] {
    const responses = this.entries
      .filter((entry) => this.isExpunged(entry.message))
      .map((entry) => `* ${entry.sequenceNumber} EXPUNGE`);
    this.entries = this.entries
      .filter((entry) => !this.isExpunged(entry.message))
      .map((entry, index) => ({ ...entry, sequenceNumber: index + 1 }));
    return responses.reverse();
  }

  private collectFlagChanges(): string[] {
    const changedEntries = this.entries.filter(
      (entry) => entry.reportedFlags !== entry.message.flags,
    );
    for (const entry of changedEntries) entry.reportedFlags = entry.message.flags;
    return changedEntries.map(
      (entry) => `* ${entry.sequenceNumber} FETCH (FLAGS (${entry.reportedFlags.join(' ')}))`,
    );
  }

  private collectArrivals(): string[] {
    const newMessages = this.mailbox.messages.filter((message) => message.uid >= this.uidNext);
    this.uidNext = this.mailbox.uidNext;
    this.appendEntries(newMessages);
    return newMessages.length > 0 ? [`* ${this.entries.length} EXISTS`] : [];
  }

  private appendEntries(messages: FakeMessage[]): void {
    for (const message of messages) {
      const sequenceNumber = this.entries.length + 1;
      this.entries.push({ sequenceNumber, message, reportedFlags: message.flags });
    }
  }
}
