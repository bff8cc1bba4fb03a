import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
// The current API deletes and lists on the JavaScript thread, which thousands of files would block.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { fileDurability } from '../../../modules/file-durability/file-durability';
import type { FileSystem } from '../../core/ports/file-system';
import { toFilePath, toFileUri } from '../file-uri';

/**
 * On Android, a call holds twice its bytes on the Java heap, which a 100 MB message would exhaust.
 * So a larger file is read and written in several calls.
 */
const MAX_CALL_BYTES = 16 * 1024 * 1024;

/** Turns the exception of a synchronous call into a rejection. */
function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function withFileHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

function readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
  return toPromise(() =>
    withFileHandle(new File(toFileUri(path)), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  );
}

// On Android, garbage collection can close a picked file's descriptor during a read. So each read
// opens the file again, and is retried once.
function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  return readBytes(path, offset, length).catch(() => readBytes(path, offset, length));
}

async function readFile(path: string): Promise<Uint8Array> {
  const file = new File(toFileUri(path));
  const { size } = file;
  // Unlike a handle, `bytes` reads off the JavaScript thread.
  if (size <= MAX_CALL_BYTES) return await file.bytes();

  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size; offset += MAX_CALL_BYTES) {
    bytes.set(await readRange(path, offset, MAX_CALL_BYTES), offset);
  }
  return bytes;
}

// `File.write` ignores a partial write on Android, and crashes iOS when it appends to a full disk.
function writeBytes(path: string, bytes: Uint8Array, mode: FileMode): Promise<void> {
  return toPromise(() => {
    const file = new File(toFileUri(path));
    // iOS opens only existing files.
    if (!file.exists) {
      file.create();
    }
    withFileHandle(file, mode, (handle) => {
      for (let offset = 0; offset < bytes.length; offset += MAX_CALL_BYTES) {
        handle.writeBytes(bytes.subarray(offset, offset + MAX_CALL_BYTES));
      }
    });
  });
}

export function createNativeFileSystem(): FileSystem {
  return {
    dataDirectory: toFilePath(Paths.document.uri),
    cacheDirectory: toFilePath(Paths.cache.uri),
    readFile,
    readRange,
    writeFile: (path, bytes) => writeBytes(path, bytes, FileMode.Truncate),
    appendFile: (path, bytes) => writeBytes(path, bytes, FileMode.Append),
    getFileSize: (path) =>
      toPromise(() => {
        const file = new File(toFileUri(path));
        return file.exists ? file.size : null;
      }),
    createDirectory: (path) =>
      toPromise(() => {
        new Directory(toFileUri(path)).create({ intermediates: true, idempotent: true });
      }),
    async listDirectory(path) {
      const uri = toFileUri(path);
      return new Directory(uri).exists ? await readDirectoryAsync(uri) : [];
    },
    remove: (path) => deleteAsync(toFileUri(path), { idempotent: true }),
    fsyncPaths: (paths) => fileDurability.fsyncPaths(paths),
    excludeFromBackup: (path) => fileDurability.excludeFromBackup(path),
    getFreeBytes: () => toPromise(() => Paths.availableDiskSpace),
  };
}
