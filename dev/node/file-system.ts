import fs from 'node:fs';

import type { FileSystem } from '../../src/core/ports/file-system';
import { toUint8Array } from './encoding';
import { toPromise } from './to-promise';

function withDescriptor<Result>(path: string, operation: (descriptor: number) => Result): Result {
  const descriptor = fs.openSync(path, 'r');
  try {
    return operation(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Uses synchronous calls, because expo-file-system's reads and writes block the thread too. */
export function createNodeFileSystem(dataDirectory: string, cacheDirectory: string): FileSystem {
  return {
    dataDirectory,
    cacheDirectory,
    readFile: (path) => toPromise(() => toUint8Array(fs.readFileSync(path))),
    readRange: (path, offset, length) =>
      toPromise(() =>
        withDescriptor(path, (descriptor) => {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        }),
      ),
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
    fsyncPaths: (paths) =>
      toPromise(() => {
        for (const path of paths) {
          withDescriptor(path, fs.fsyncSync);
        }
      }),
    // A desktop has no app backup to opt out of.
    excludeFromBackup: () => Promise.resolve(),
    getFreeBytes: () =>
      toPromise(() => {
        const stats = fs.statfsSync(dataDirectory);
        return stats.bavail * stats.bsize;
      }),
  };
}
