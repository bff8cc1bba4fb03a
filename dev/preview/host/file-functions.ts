import type { FileSystem } from '../../../src/core/ports/file-system';
import type { DeviceConditions, FileFunctions } from '../protocol';
import { confinePath } from './confinement';

const LOW_STORAGE_FREE_BYTES = 50 * 1024 * 1024;

export function createFileFunctions(
  fileSystem: FileSystem,
  rootDirectory: string,
  conditions: DeviceConditions,
): FileFunctions {
  const toConfinedPath = (path: string) => confinePath(rootDirectory, path);

  function checkWrite(bytes: Uint8Array): Uint8Array {
    const { failingWriteText } = conditions;
    if (failingWriteText !== null && Buffer.from(bytes).includes(failingWriteText)) {
      throw new Error(`Simulated write failure for failingWriteText "${failingWriteText}"`);
    }
    return bytes;
  }

  return {
    readFile: (path) => fileSystem.readFile(toConfinedPath(path)),
    readRange: (path, offset, length) => fileSystem.readRange(toConfinedPath(path), offset, length),
    writeFile: (path, bytes) => fileSystem.writeFile(toConfinedPath(path), checkWrite(bytes)),
    appendFile: (path, bytes) => fileSystem.appendFile(toConfinedPath(path), checkWrite(bytes)),
    getFileSize: (path) => fileSystem.getFileSize(toConfinedPath(path)),
    createDirectory: (path) => fileSystem.createDirectory(toConfinedPath(path)),
    listDirectory: (path) => fileSystem.listDirectory(toConfinedPath(path)),
    remove: (path) => fileSystem.remove(toConfinedPath(path)),
    fsyncPaths: (paths) => fileSystem.fsyncPaths(paths.map(toConfinedPath)),
    excludeFromBackup: (path) => fileSystem.excludeFromBackup(toConfinedPath(path)),
    getFreeBytes: async () =>
      conditions.isStorageLow ? LOW_STORAGE_FREE_BYTES : await fileSystem.getFreeBytes(),
  };
}
