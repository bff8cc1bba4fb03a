import { randomBytes } from 'node:crypto';
import { truncateSync } from 'node:fs';

import { createNodeFileSystem } from '../../dev/node/file-system';
import { createNativeFileSystem } from '../../src/native/ports/file-system';
import { faults, JAVA_HEAP_BYTES } from './fakes/expo-file-system';
import { setUpTemporaryDirectory } from './temporary-directory';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/expo-file-system'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./fakes/expo-file-system'));
jest.mock('../../modules/file-durability/file-durability', () =>
  jest.requireActual('./fakes/file-durability'),
);

const BYTES = Uint8Array.of(0, 1, 2, 255);

const getDirectory = setUpTemporaryDirectory();
const getPath = (name = 'file') => `${getDirectory()}/${name}`;

describe.each([
  ['Node', () => createNodeFileSystem(getDirectory(), getDirectory())],
  ['native', createNativeFileSystem],
])('%s file system', (_name, createFileSystem) => {
  let fileSystem;
  beforeEach(async () => {
    fileSystem = createFileSystem();
    await fileSystem.writeFile(getPath(), BYTES);
  });

  it('reads back the bytes that it wrote', async () => {
    expect(await fileSystem.readFile(getPath())).toStrictEqual(BYTES);
  });

  it('truncates a longer file on write', async () => {
    await fileSystem.writeFile(getPath(), BYTES.subarray(3));

    expect(await fileSystem.readFile(getPath())).toEqual(Uint8Array.of(255));
  });

  it('creates a file on the first append and extends it on the next', async () => {
    await fileSystem.appendFile(getPath('new'), BYTES.subarray(0, 1));
    await fileSystem.appendFile(getPath('new'), BYTES.subarray(1));

    expect(await fileSystem.readFile(getPath('new'))).toEqual(BYTES);
  });

  it.each([
    [1, 2, [1, 2]],
    [3, 10, [255]],
    [9, 1, []],
  ])('reads from offset %d with length %d', async (offset, length, expected) => {
    expect([...(await fileSystem.readRange(getPath(), offset, length))]).toEqual(expected);
  });

  it('reads beyond 4 GiB', async () => {
    truncateSync(getPath(), 2 ** 32);
    await fileSystem.appendFile(getPath(), Uint8Array.of(9));

    expect([...(await fileSystem.readRange(getPath(), 2 ** 32, 4))]).toEqual([9]);
  });

  it('keeps a name that has URI syntax', async () => {
    const name = 'Q1 [100%] #2?é|%41.pdf';
    await fileSystem.writeFile(getPath(name), BYTES);

    expect(await fileSystem.listDirectory(getDirectory())).toContain(name);
  });

  it('reports a size only for a file', async () => {
    await fileSystem.writeFile(getPath('empty'), new Uint8Array());
    const paths = [getPath(), getPath('empty'), getPath('missing'), getDirectory()];

    expect(await Promise.all(paths.map(fileSystem.getFileSize))).toEqual([4, 0, null, null]);
  });

  it('creates a directory with its ancestors, also when it exists', async () => {
    await fileSystem.createDirectory(getPath('a/b'));
    await fileSystem.createDirectory(getPath('a/b'));

    expect(await fileSystem.listDirectory(getPath('a'))).toEqual(['b']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileSystem.listDirectory(getPath('missing'))).toEqual([]);
  });

  it('removes a directory tree, also when it is missing', async () => {
    await fileSystem.createDirectory(getPath('a/b'));

    await fileSystem.remove(getPath('a'));
    await fileSystem.remove(getPath('a'));

    expect(await fileSystem.listDirectory(getDirectory())).toEqual(['file']);
  });

  it('flushes files and directories', async () => {
    await expect(fileSystem.fsyncPaths([getPath(), getDirectory()])).resolves.toBeUndefined();
  });

  it.each([
    ['readFile', (path) => fileSystem.readFile(path)],
    ['readRange', (path) => fileSystem.readRange(path, 0, 1)],
    ['writeFile', (path) => fileSystem.writeFile(path, BYTES)],
    ['fsyncPaths', (path) => fileSystem.fsyncPaths([path])],
  ])('rejects %s in a missing directory', async (_method, callMethod) => {
    await expect(callMethod(getPath('missing/file'))).rejects.toBeDefined();
  });

  it('reports the free bytes', async () => {
    expect(await fileSystem.getFreeBytes()).toBeGreaterThan(0);
  });
});

describe('native file system', () => {
  it('exposes its directories as unescaped paths', () => {
    expect(createNativeFileSystem()).toMatchObject({
      dataDirectory: '/data/Application Data/files',
      cacheDirectory: '/data/Application Data/cache',
    });
  });

  it('writes and reads a file that is larger than the Java heap', async () => {
    const fileSystem = createNativeFileSystem();
    const bytes = randomBytes(JAVA_HEAP_BYTES + 1);

    await fileSystem.writeFile(getPath(), bytes);

    expect(bytes.equals(await fileSystem.readFile(getPath()))).toBe(true);
  });

  it('retries a read whose descriptor was closed', async () => {
    const fileSystem = createNativeFileSystem();
    await fileSystem.writeFile(getPath(), BYTES);
    faults.closedDescriptorCount = 1;

    expect(await fileSystem.readRange(getPath(), 0, 4)).toEqual(BYTES);
  });
});
