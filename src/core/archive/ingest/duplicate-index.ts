import { parseMessageInSteps } from '../../mime/parse-message';
import type { ParsedMessage } from '../../mime/types';
import type { Ports } from '../../ports/ports';
import type { SqlStatement } from '../../ports/database';
import { executeSteps, type Steps } from '../../steps';
import type { StoredFile } from '../../storage/file-store';
import { createUpdateStatement, JSON_LIST } from '../../storage/sql';
import type { Archive } from '../archive';
import { computeContentHash } from './message-identity';

export interface IndexEntry extends StoredFile {
  id: number;
  dedupKey: string;
  /** 1 if the row is marked as damaged. */
  isDamaged?: number;
  /** Computed the first time that another message has the same key and different bytes. */
  contentHash: string | null;
}

export interface MessageIdentity {
  parsed: ParsedMessage;
  dedupKey: string;
  rawHash: string;
}

interface DuplicateSearch {
  duplicate: IndexEntry | null;
  /** The content hash of the searched message, if the search needed it. */
  contentHash: string | null;
  /** Stores the content hashes that the search computed for archived messages. */
  statements: SqlStatement[];
}

function* hashRawContent(ports: Ports, rawMessage: Uint8Array): Steps<string | null> {
  return yield* computeContentHash(ports, yield* parseMessageInSteps(rawMessage, ports.encoding));
}

/** The messages that share one key, indexed so that a search does not grow with their number. */
class KeyGroup {
  readonly entriesByRawHash = new Map<string, IndexEntry>();
  readonly entriesByContentHash = new Map<string, IndexEntry>();
  readonly unhashedEntries: IndexEntry[] = [];

  add(entry: IndexEntry): void {
    this.entriesByRawHash.set(entry.rawHash, entry);
    if (entry.contentHash === null) {
      this.unhashedEntries.push(entry);
    } else {
      this.entriesByContentHash.set(entry.contentHash, entry);
    }
  }
}

/** The archived and the not yet committed messages for the keys that `loadKeys` was given. */
export class DuplicateIndex {
  private readonly groupsByKey = new Map<string, KeyGroup>();

  /** `onProgress` is awaited while a long message is compared. */
  constructor(
    private readonly archive: Archive,
    private readonly onProgress: () => Promise<void>,
  ) {}

  async loadKeys(dedupKeys: readonly string[]): Promise<void> {
    const newKeys = dedupKeys.filter((dedupKey) => !this.groupsByKey.has(dedupKey));
    const entries = await this.archive.database.query<IndexEntry>(
      `SELECT id, dedup_key AS dedupKey, file_id AS fileId, raw_hash AS rawHash,
        content_hash AS contentHash, is_damaged AS isDamaged
        FROM messages WHERE dedup_key IN ${JSON_LIST}`,
      [JSON.stringify(newKeys)],
    );
    entries.forEach((entry) => this.add(entry));
  }

  add(entry: IndexEntry): void {
    const group = this.groupsByKey.get(entry.dedupKey) ?? new KeyGroup();
    this.groupsByKey.set(entry.dedupKey, group);
    group.add(entry);
  }

  /** Frees memory. Valid only when every added entry is committed. */
  clear(): void {
    this.groupsByKey.clear();
  }

  async findDuplicate({ parsed, dedupKey, rawHash }: MessageIdentity): Promise<DuplicateSearch> {
    const group = this.groupsByKey.get(dedupKey);
    const identicalEntry = group?.entriesByRawHash.get(rawHash) ?? null;
    if (group === undefined || identicalEntry !== null) {
      return { duplicate: identicalEntry, contentHash: null, statements: [] };
    }
    const contentHash = await executeSteps(
      computeContentHash(this.archive.ports, parsed),
      this.onProgress,
    );
    if (contentHash === null) return { duplicate: null, contentHash, statements: [] };
    const statements = await this.hashEntries(group);
    const duplicate = group.entriesByContentHash.get(contentHash) ?? null;
    return { duplicate, contentHash, statements };
  }

  private async hashEntries(group: KeyGroup): Promise<SqlStatement[]> {
    const { files, ports } = this.archive;
    const statements: SqlStatement[] = [];
    for (const entry of group.unhashedEntries.splice(0)) {
      // A damaged file proves nothing about its content, so it matches nothing.
      const rawMessage = await files.readFile(entry).catch(() => null);
      entry.contentHash =
        rawMessage && (await executeSteps(hashRawContent(ports, rawMessage), this.onProgress));
      if (entry.contentHash !== null) {
        group.add(entry);
        statements.push(
          createUpdateStatement('messages', entry.id, { content_hash: entry.contentHash }),
        );
      }
    }
    return statements;
  }
}
