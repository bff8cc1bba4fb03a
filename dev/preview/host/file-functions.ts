import type { FileSystem } from '../../../src/core/ports/file-system';
import type { DeviceConditions, FileFunctions } from '../protocol';
import { confinePath } from './confinement';

const LOW_STORAGE_FREE_BYTES = 50 * 1024 * 1024;

export function createFileFunctions(
  fileSystem: FileSystem,
  rootDirectory: string,
  conditions: DeviceConditions,
): FileFunctions {
  const confine = (path: string) => confinePath(rootDirectory, path);

  function checkWrite(bytes: Uint8Array): Uint8Array {
    const { failingWriteText } = conditions;
    if (failingWriteText !== null && Buffer.from(bytes).includes(failingWriteText)) {
      throw new Error(`Simulated write failure for failingWriteText "${failingWriteText}"`);
    }
    return bytes;
  }

  return {
    readFile: (path) => fileSystem.readFile(confine(path)),
    readRange: (path, offset, length) => fileSystem.readRange(confine(path), offset, length),
    writeFile: (path, bytes) => fileSystem.writeFile(confine(path), checkWrite(bytes)),
    appendFile: (path, bytes) => fileSystem.appendFile(confine(path), checkWrite(bytes)),
    getFileSize: (path) => fileSystem.getFileSize(confine(path)),
    createDirectory: (path) => fileSystem.createDirectory(confine(path)),
    listDirectory: (path) => fileSystem.listDirectory(confine(path)),
    remove: (path) => fileSystem.remove(confine(path)),
    fsyncPaths: (paths) => fileSystem.fsyncPaths(paths.map(confine)),
    excludeFromBackup: (path) => fileSystem.excludeFromBackup(confine(path)),
    getFreeBytes: async () =>
      conditions.isStorageLow ? LOW_STORAGE_FREE_BYTES : await fileSystem.getFreeBytes(),
  };
}
