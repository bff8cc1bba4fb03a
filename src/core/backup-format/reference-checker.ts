import { throwDamage } from './damage';
import type { ContentMetadata, Manifest } from './records';

/** The mailbox tree is built recursively. */
export const MAX_MAILBOX_DEPTH = 100;

/** Checks that every id in a backup is unique and names something that precedes it. */
export class ReferenceChecker {
  private readonly depthsByMailboxId = new Map<string, number>();
  private readonly accountIds = new Set<string>();
  private readonly messageIds = new Set<number>();
  private messageCount = 0;
  private hasImages = false;

  constructor(private readonly manifest: Manifest) {
    for (const { id, parentId } of manifest.mailboxes) {
      const depth = this.getMailboxDepth(parentId) + 1;
      if (depth > MAX_MAILBOX_DEPTH) throwDamage(`depth ${depth} exceeds ${MAX_MAILBOX_DEPTH}`);
      if (this.depthsByMailboxId.has(id)) throwDamage(`mailboxId ${id} is repeated`);
      this.depthsByMailboxId.set(id, depth);
    }
    for (const { id, rootMailboxId, serverMailboxes } of manifest.accounts) {
      this.checkMailboxId(rootMailboxId);
      serverMailboxes.forEach(({ mailboxId }) => this.checkMailboxId(mailboxId));
      if (this.accountIds.has(id)) throwDamage(`accountId ${id} is repeated`);
      this.accountIds.add(id);
    }
  }

  checkRecord(metadata: ContentMetadata): void {
    if (metadata.type === 'deletedLocations') {
      if (this.messageCount > 0 || this.hasImages) throwDamage('A location follows other content');
      this.checkAccountId(metadata.accountId);
      return;
    }
    if (metadata.type === 'image') {
      this.hasImages = true;
      const link = metadata.links.find(({ messageId }) => !this.messageIds.has(messageId));
      if (link) throwDamage(`An image names the unknown messageId ${link.messageId}`);
      return;
    }
    if (this.hasImages) throwDamage('A message follows an image');
    this.messageCount += 1;
    if (metadata.type === 'damagedMessage') return;

    const { id, mailboxId, accountId } = metadata;
    this.checkMailboxId(mailboxId);
    this.checkAccountId(accountId);
    if (this.messageIds.has(id)) throwDamage(`messageId ${id} is repeated`);
    this.messageIds.add(id);
  }

  checkEnd(): void {
    const expectedCount = this.manifest.messageCount;
    if (this.messageCount !== expectedCount) {
      throwDamage(`Read ${this.messageCount} messages, not messageCount ${expectedCount}`);
    }
  }

  private checkAccountId(accountId: string | null): void {
    if (accountId !== null && !this.accountIds.has(accountId)) {
      throwDamage('An accountId names no account of the manifest');
    }
  }

  private checkMailboxId(mailboxId: string | null): void {
    if (mailboxId !== null && !this.depthsByMailboxId.has(mailboxId)) {
      throwDamage('A mailboxId names no preceding mailbox');
    }
  }

  private getMailboxDepth(mailboxId: string | null): number {
    this.checkMailboxId(mailboxId);
    return this.depthsByMailboxId.get(mailboxId ?? '') ?? 0;
  }
}
