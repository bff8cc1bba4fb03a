import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

export const Paths = {
  document: { uri: 'file:///data/Application%20Data/files/' },
  cache: { uri: 'file:///data/Application%20Data/cache/' },
  get availableDiskSpace() {
    const { bavail, bsize } = fs.statfsSync(tmpdir());
    return bavail * bsize;
  },
};

/** Android documents by content URI. A handle on a pipe reports a size of zero. */
export const documents = new Map<string, { path: string; isPipe: boolean }>();
/** The number of upcoming reads whose descriptor garbage collection closes. */
export const faults = { closedDescriptorCount: 0 };

/** Stands for Android's Java heap, through which the bytes of each call pass. */
export const JAVA_HEAP_BYTES = 20 * 1024 * 1024;

function assertFitsJavaHeap(byteCount) {
  if (byteCount > JAVA_HEAP_BYTES) {
    throw new Error(`OutOfMemoryError: Failed to allocate a ${byteCount} byte allocation`);
  }
}

function toPath(uri) {
  // These are the characters that java.net.URI accepts in a path.
  if (!/^(file|content):\/\/([\w/.!~*'()$&+,;=:@-]|%[0-9A-F]{2})*$/.test(uri)) {
    throw new Error(`Illegal character in URI ${uri}`);
  }
  return documents.get(uri)?.path ?? fileURLToPath(uri);
}

const getStats = (uri) => fs.statSync(toPath(uri), { throwIfNoEntry: false });

function openHandle(uri, mode) {
  // As on iOS, no mode creates the file.
  const descriptor = fs.openSync(toPath(uri), mode === FileMode.ReadOnly ? 'r' : 'r+');
  if (mode === FileMode.Truncate) {
    fs.ftruncateSync(descriptor);
  }
  const size = documents.get(uri)?.isPipe ? 0 : fs.fstatSync(descriptor).size;
  return {
    size,
    offset: mode === FileMode.Append ? size : 0,
    readBytes(length) {
      if (faults.closedDescriptorCount > 0) {
        faults.closedDescriptorCount -= 1;
        throw new Error('Bad file descriptor');
      }
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - this.offset)));
      assertFitsJavaHeap(bytes.length);
      this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
      return bytes;
    },
    writeBytes(bytes) {
      assertFitsJavaHeap(bytes.length);
      this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
    },
    close: () => fs.closeSync(descriptor),
  };
}

export class File {
  constructor(readonly uri) {}
  get exists() {
    return getStats(this.uri)?.isFile() ?? false;
  }
  get size() {
    return getStats(this.uri)?.size ?? 0;
  }
  create() {
    fs.writeFileSync(toPath(this.uri), '', { flag: 'wx' });
  }
  open(mode) {
    return openHandle(this.uri, mode);
  }
  async bytes() {
    assertFitsJavaHeap(this.size);
    return new Uint8Array(fs.readFileSync(toPath(this.uri)));
  }
  async move(destination) {
    fs.renameSync(toPath(this.uri), toPath(destination.uri));
  }
}

export class Directory {
  constructor(readonly uri) {}
  get exists() {
    return getStats(this.uri)?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error('The directory already exists');
    }
    fs.mkdirSync(toPath(this.uri), { recursive: intermediates });
  }
}

// The functions below belong to expo-file-system/legacy.

export async function deleteAsync(uri, { idempotent = false } = {}) {
  fs.rmSync(toPath(uri), { recursive: true, force: idempotent });
}

export async function readDirectoryAsync(uri) {
  return fs.readdirSync(toPath(uri));
}

export async function copyAsync({ from, to }) {
  fs.copyFileSync(toPath(from), toPath(to));
}
