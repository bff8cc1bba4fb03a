/**
 * Paths are absolute, unescaped and separated by "/". The read methods also accept the opaque
 * `path` of a picked file.
 */
export interface FileSystem {
  /** Persistent and private to the app. */
  readonly dataDirectory: string;
  /** The only directory that the share sheet can read. The operating system may empty it. */
  readonly cacheDirectory: string;

  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or truncates the file. Its directory must exist. Not durable until `fsyncPaths`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns null if no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  /** Creates missing ancestors too. Succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, or an empty array if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree. Succeeds if `path` is missing. */
  remove(path: string): Promise<void>;
  /** Flushes files and directories to storage. A new file needs its directory flushed too. */
  fsyncPaths(paths: readonly string[]): Promise<void>;
  /** Excludes a directory from the operating system's cloud backup. */
  excludeFromBackup(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
