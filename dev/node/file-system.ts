import fs from 'node:fs';
import { promisify } from 'node:util';

import type { FileSystem } from '../../src/core/ports/file-system';
import { toUint8Array } from './encoding';
import { toPromise } from './to-promise';

/** As on Android. Concurrent calls share the file system's journal commits. */
const CONCURRENT_FSYNC_COUNT = 8;

const fsyncDescriptor = promisify(fs.fsync);

function readRange(path: string, offset: number, length: number): Uint8Array {
  const descriptor = fs.openSync(path, 'r');
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

async function fsyncPaths(paths: readonly string[]): Promise<void> {
  const sharedIterator = paths.values();
  async function fsyncRemainingPaths(): Promise<void> {
    for (const path of sharedIterator) {
      const descriptor = fs.openSync(path, 'r');
      try {
        await fsyncDescriptor(descriptor);
      } finally {
        fs.closeSync(descriptor);
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_FSYNC_COUNT }, fsyncRemainingPaths));
}

/** Reads and writes synchronously, because expo-file-system's calls block the thread too. */
export function createNodeFileSystem(dataDirectory: string, cacheDirectory: string): FileSystem {
  return {
    dataDirectory,
    cacheDirectory,
    readFile: (path) => toPromise(() => toUint8Array(fs.readFileSync(path))),
    readRange: (path, offset, length) => toPromise(() => readRange(path, offset, length)),
    writeFile: (path, bytes) =>
      toPromise(() => {
        fs.writeFileSync(path, bytes, { mode: 0o600 });
      }),
    appendFile: (path, bytes) =>
      toPromise(() => {
        fs.appendFileSync(path, bytes, { mode: 0o600 });
      }),
    getFileSize: (path) =>
      toPromise(() => {
        const stats = fs.statSync(path, { throwIfNoEntry: false });
        return stats?.isFile() ? stats.size : null;
      }),
    createDirectory: (path) =>
      toPromise(() => {
        fs.mkdirSync(path, { recursive: true, mode: 0o700 });
      }),
    listDirectory: (path) => toPromise(() => (fs.existsSync(path) ? fs.readdirSync(path) : [])),
    remove: (path) =>
      toPromise(() => {
        fs.rmSync(path, { recursive: true, force: true });
      }),
    fsyncPaths,
    // A desktop has no app backup to opt out of.
    excludeFromBackup: () => Promise.resolve(),
    getFreeBytes: () =>
      toPromise(() => {
        const stats = fs.statfsSync(dataDirectory);
        return stats.bavail * stats.bsize;
      }),
  };
}
