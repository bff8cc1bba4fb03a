import { closeArchive, openArchive, type Archive } from '../archive/archive';
import type { ArchiveSettings } from '../archive/settings';
import { removeTemporaryFiles } from '../archive/temporary-files';
import { ArchiveError } from '../errors/archive-error';
import { Listeners } from '../listeners';
import type { Ports } from '../ports/ports';
import { AES_KEY_BYTES } from '../ports/crypto';
import {
  eraseVault,
  replacePassword,
  switchEncryption,
  type EncryptionChange,
} from './change-vault';
import { assertSpaceForCopy, type ConversionOptions, type ConversionResult } from './convert-store';
import { createVaultEncryption, isDataKeyOf } from './data-key';
import { unwrapKey } from './key-wrapping';
import {
  DEFAULT_LOCK_PREFERENCES,
  readLockPreferences,
  writeLockPreferences,
  type LockPreferences,
} from './lock-preferences';
import { Lockout } from './lockout';
import { loadVault } from './vault';

export type LockReason = 'start' | 'user' | 'timeout';

/** The status is also `opening` while the store is being converted or erased. */
type SessionState =
  | { status: 'opening' }
  | { status: 'locked'; reason: LockReason }
  | { status: 'open'; archive: Archive }
  | { status: 'failed'; error: unknown };

/** Owns the archive from start to lock. Its operations execute one at a time, in call order. */
export class Session {
  readonly lockout: Lockout;
  private readonly listeners = new Listeners();
  private state: SessionState = { status: 'opening' };
  private preferences = DEFAULT_LOCK_PREFERENCES;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly ports: Ports,
    private readonly settings: ArchiveSettings,
  ) {
    this.lockout = new Lockout(ports);
  }

  readonly subscribe = this.listeners.subscribe;

  readonly getState = (): SessionState => this.state;

  readonly getPreferences = (): LockPreferences => this.preferences;

  /** Returns the open archive, or throws the reason that there is none. */
  getArchive(): Archive {
    if (this.state.status === 'open') return this.state.archive;
    if (this.state.status === 'failed') throw this.state.error;
    throw new ArchiveError('passwordRequired', `The session status is ${this.state.status}`);
  }

  /** Ends as `open`, `locked` or `failed`. Call it again to retry. */
  start(): Promise<void> {
    return this.enqueue(async () => {
      await this.closeArchiveAndSetState({ status: 'opening' });
      await this.openCurrentStore([]);
    });
  }

  close(): Promise<void> {
    return this.enqueue(() => {
      this.lockout.stopTimer();
      return this.closeArchiveAndSetState({ status: 'opening' });
    });
  }

  /** Rejects with `incorrectPassword` or `lockedOut`. */
  unlock(password: string): Promise<void> {
    return this.enqueue(async () => {
      if (this.state.status !== 'locked') return;
      await this.openCurrentStore([await this.unwrapDataKey(password)]);
    });
  }

  /** Takes the result of `getDataKey`. Stays `locked` if the key belongs to an earlier store. */
  unlockWithDataKey(dataKey: Uint8Array): Promise<void> {
    return this.enqueue(async () => {
      if (this.state.status !== 'locked') return;
      await this.openCurrentStore([dataKey]);
      if (this.getState().status === 'open') await this.lockout.reset();
    });
  }

  getDataKey(password: string): Promise<Uint8Array> {
    return this.enqueue(() => this.unwrapDataKey(password));
  }

  /** Does nothing unless an encrypted archive is open. */
  lock(reason: LockReason): Promise<void> {
    return this.enqueue(async () => {
      if (this.state.status !== 'open' || !this.state.archive.files.isEncrypted) return;
      await this.closeArchiveAndSetState({ status: 'locked', reason });
      await removeTemporaryFiles(this.ports.fileSystem);
    });
  }

  enableEncryption(password: string, options: ConversionOptions = {}): Promise<ConversionResult> {
    return this.enqueue(async () => {
      if (this.getArchive().files.isEncrypted) throw new Error('The archive is already encrypted');
      const targetKey = this.ports.crypto.getRandomBytes(AES_KEY_BYTES);
      const targetEncryption = await createVaultEncryption(this.ports, targetKey, password);
      return this.convertArchive({ sourceKey: null, targetKey, targetEncryption }, options);
    });
  }

  disableEncryption(password: string, options: ConversionOptions = {}): Promise<ConversionResult> {
    return this.enqueue(async () => {
      const sourceKey = await this.unwrapDataKey(password);
      return this.convertArchive({ sourceKey, targetKey: null, targetEncryption: null }, options);
    });
  }

  changePassword(currentPassword: string, newPassword: string): Promise<void> {
    return this.enqueue(async () => {
      await replacePassword(this.ports, await this.unwrapDataKey(currentPassword), newPassword);
    });
  }

  updatePreferences(changes: Partial<LockPreferences>): Promise<void> {
    return this.enqueue(async () => {
      const preferences = { ...this.preferences, ...changes };
      await writeLockPreferences(this.ports, preferences);
      this.preferences = preferences;
      this.listeners.notify();
    });
  }

  /** Works in every state. After a failure, an encrypted archive is `locked`. */
  erase(): Promise<void> {
    return this.enqueue(async () => {
      try {
        await this.closeArchiveAndSetState({ status: 'opening' });
        await eraseVault(this.ports);
        await this.lockout.reset();
      } finally {
        await this.openCurrentStore([]);
      }
    });
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.notify();
  }

  /** Publishes `nextState` first, so that no screen shows mail while the archive closes. */
  private async closeArchiveAndSetState(nextState: SessionState): Promise<void> {
    const previousState = this.state;
    this.setState(nextState);
    if (previousState.status === 'open') await closeArchive(previousState.archive);
  }

  /** Opens the current store with whichever of `dataKeys` belongs to it. */
  private async openCurrentStore(dataKeys: readonly (Uint8Array | null)[]): Promise<void> {
    try {
      const record = await loadVault(this.ports);
      this.preferences = await readLockPreferences(this.ports);
      const dataKey = dataKeys.find((key) => key && isDataKeyOf(this.ports, record, key)) ?? null;
      if (record.encryption !== null && dataKey === null) {
        await removeTemporaryFiles(this.ports.fileSystem);
        await this.lockout.load();
        this.setState({ status: 'locked', reason: 'start' });
      } else {
        const archive = await openArchive(this.ports, this.settings, dataKey);
        this.setState({ status: 'open', archive });
      }
    } catch (error) {
      this.setState({ status: 'failed', error });
    }
  }

  private async unwrapDataKey(password: string): Promise<Uint8Array> {
    const { encryption } = await loadVault(this.ports);
    if (encryption === null) throw new Error('The archive is not encrypted');
    return this.lockout.attemptPassword(() =>
      unwrapKey(this.ports, encryption.wrappedKey, password),
    );
  }

  /** Closing the archive is what blocks other writes during the copy. */
  private async convertArchive(
    change: EncryptionChange,
    options: ConversionOptions,
  ): Promise<ConversionResult> {
    const archive = this.getArchive();
    await archive.runs.executeExclusively(() => assertSpaceForCopy(this.ports, archive));
    try {
      await this.closeArchiveAndSetState({ status: 'opening' });
      return await switchEncryption(this.ports, change, options);
    } finally {
      await this.openCurrentStore([change.sourceKey, change.targetKey]);
    }
  }
}
