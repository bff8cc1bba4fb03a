import { concatenateBytes } from '../bytes';
import { ArchiveError } from '../errors/archive-error';
import type { Ports } from '../ports/ports';
import { GCM_NONCE_BYTES, type AesGcmParameters } from '../ports/crypto';
import { createRandomId } from '../random-id';

const NONCE_BATCH_SIZE = 64;

/** What the database records about a file. `rawHash` is the SHA-256 of its plaintext. */
export interface StoredFile {
  fileId: string;
  rawHash: string;
}

function getGroupId(fileId: string): string {
  return fileId.slice(0, fileId.indexOf('/'));
}

/**
 * The only module that touches message and image files, and so the only one that encrypts them.
 * A file id is the relative path `groupId/name`. A run uses its id as the group, which tells
 * recovery exactly which files it wrote.
 */
export class FileStore {
  readonly isEncrypted: boolean;
  private readonly createdGroupIds = new Set<string>();
  /** Generated once, because a random name would cost a native call for each file. */
  private readonly namePrefix: string;
  private createdFileCount = 0;
  private unusedNonces: Uint8Array = new Uint8Array(0);

  /** With a `key`, a file holds a nonce, the AES-256-GCM ciphertext and the tag. */
  constructor(
    private readonly ports: Ports,
    private readonly directory: string,
    private key: Uint8Array | null,
  ) {
    this.isEncrypted = key !== null;
    this.namePrefix = createRandomId(ports.crypto);
  }

  /** Afterwards, code that still holds an encrypted store can neither read nor write it. */
  discardKey(): void {
    this.key = null;
  }

  createFileId(groupId: string): string {
    this.createdFileCount += 1;
    return `${groupId}/${this.namePrefix}-${this.createdFileCount}`;
  }

  /** The file is not durable until `fsyncFiles`. */
  async writeFile(fileId: string, bytes: Uint8Array): Promise<void> {
    const groupId = getGroupId(fileId);
    try {
      if (!this.createdGroupIds.has(groupId)) {
        await this.ports.fileSystem.createDirectory(this.getPath(groupId));
        this.createdGroupIds.add(groupId);
      }
      await this.ports.fileSystem.writeFile(this.getPath(fileId), this.encryptFile(fileId, bytes));
    } catch (cause) {
      throw new ArchiveError('writeFailed', `Cannot write fileId ${fileId}`, { cause });
    }
  }

  /** Throws `messageDamaged` unless the file is readable and matches `rawHash`. */
  async readFile({ fileId, rawHash }: StoredFile): Promise<Uint8Array> {
    let bytes: Uint8Array;
    try {
      bytes = this.decryptFile(fileId, await this.ports.fileSystem.readFile(this.getPath(fileId)));
    } catch (cause) {
      throw new ArchiveError('messageDamaged', `Cannot read fileId ${fileId}`, { cause });
    }
    if (this.ports.crypto.hashSha256(bytes) !== rawHash) {
      throw new ArchiveError('messageDamaged', `fileId ${fileId} does not match its rawHash`);
    }
    return bytes;
  }

  /** Returns what is left of the plaintext, unverified, or null if the file is missing. */
  async salvageFile(file: { fileId: string; sizeBytes: number }): Promise<Uint8Array | null> {
    const { fileSystem } = this.ports;
    const path = this.getPath(file.fileId);
    let bytes: Uint8Array;
    try {
      bytes = await fileSystem.readFile(path);
    } catch (cause) {
      if ((await fileSystem.getFileSize(path)) === null) return null;
      throw new ArchiveError('fileUnreadable', `Cannot read fileId ${file.fileId}`, { cause });
    }
    try {
      return this.decryptFile(file.fileId, bytes);
    } catch {
      return this.decryptDamagedFile(file.fileId, bytes, file.sizeBytes);
    }
  }

  isIntact(file: StoredFile): Promise<boolean> {
    return this.readFile(file).then(
      () => true,
      () => false,
    );
  }

  /** Flushes the files and the directory entries that lead to them. */
  async fsyncFiles(fileIds: readonly string[]): Promise<void> {
    if (fileIds.length === 0) return;
    const relativePaths = [...fileIds, ...new Set(fileIds.map(getGroupId))];
    const paths = [...relativePaths.map((path) => this.getPath(path)), this.directory];
    try {
      await this.ports.fileSystem.fsyncPaths(paths);
    } catch (cause) {
      throw new ArchiveError('writeFailed', `Cannot fsync ${fileIds.length} files`, { cause });
    }
  }

  removeFile(fileId: string): Promise<void> {
    return this.ports.fileSystem.remove(this.getPath(fileId));
  }

  async listFileIds(groupId: string): Promise<string[]> {
    const names = await this.ports.fileSystem.listDirectory(this.getPath(groupId));
    return names.map((name) => `${groupId}/${name}`);
  }

  private getPath(relativePath: string): string {
    return `${this.directory}/${relativePath}`;
  }

  private createCipherParameters(fileId: string, nonce: Uint8Array): AesGcmParameters {
    if (this.key === null) throw new Error(`The key was discarded before fileId ${fileId}`);
    return { key: this.key, nonce, associatedData: this.ports.encoding.encodeUtf8(fileId) };
  }

  /** Generates nonces in batches, because each `getRandomBytes` is a native call. */
  private takeNonce(): Uint8Array {
    if (this.unusedNonces.length === 0) {
      this.unusedNonces = this.ports.crypto.getRandomBytes(NONCE_BATCH_SIZE * GCM_NONCE_BYTES);
    }
    const nonce = this.unusedNonces.slice(0, GCM_NONCE_BYTES);
    this.unusedNonces = this.unusedNonces.subarray(GCM_NONCE_BYTES);
    return nonce;
  }

  private encryptFile(fileId: string, bytes: Uint8Array): Uint8Array {
    if (!this.isEncrypted) return bytes;
    const nonce = this.takeNonce();
    const parameters = this.createCipherParameters(fileId, nonce);
    return concatenateBytes([nonce, this.ports.crypto.encryptAesGcm(bytes, parameters)]);
  }

  private decryptFile(fileId: string, bytes: Uint8Array): Uint8Array {
    if (!this.isEncrypted) return bytes;
    const parameters = this.createCipherParameters(fileId, bytes.subarray(0, GCM_NONCE_BYTES));
    return this.ports.crypto.decryptAesGcm(bytes.subarray(GCM_NONCE_BYTES), parameters);
  }

  /** GCM is a stream cipher, so encrypting with the same nonce decrypts without the tag check. */
  private decryptDamagedFile(fileId: string, bytes: Uint8Array, sizeBytes: number): Uint8Array {
    const ciphertext = bytes.subarray(GCM_NONCE_BYTES, GCM_NONCE_BYTES + sizeBytes);
    if (ciphertext.length === 0) return ciphertext;
    const parameters = this.createCipherParameters(fileId, bytes.subarray(0, GCM_NONCE_BYTES));
    return this.ports.crypto.encryptAesGcm(ciphertext, parameters).subarray(0, ciphertext.length);
  }
}
