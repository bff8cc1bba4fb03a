import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documents } from '../../../test/contracts/fakes/expo-file-system';
import { setUpTemporaryDirectory } from '../../../test/contracts/temporary-directory';
import { createNativeFileSystem } from '../ports/file-system';
import { createFilePicker } from './file-picker';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/contracts/fakes/expo-file-system'),
);
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));
jest.mock('../../../modules/file-durability/file-durability', () => ({}));

const CONTENT_URI = 'content://documents/document/1';

const getDirectory = setUpTemporaryDirectory();
const getSourcePath = () => `${getDirectory()}/mail.mbox`;
const createPicker = () =>
  createFilePicker({ ...createNativeFileSystem(), cacheDirectory: getDirectory() });

async function pickFile(picker, platform, { isPipe = false, size = 4 } = {}) {
  Platform.OS = platform;
  writeFileSync(getSourcePath(), 'From');
  documents.set(CONTENT_URI, { path: getSourcePath(), isPipe });
  const uri = platform === 'ios' ? `file://${getSourcePath()}` : CONTENT_URI;
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'mail.mbox', size }] });
  const [file] = await picker.pickFiles({ allowsMultiple: false });
  return file;
}

it('returns no file when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPicker().pickFiles({ allowsMultiple: true })).toEqual([]);
});

it('reads a seekable Android document without a copy', async () => {
  expect(await pickFile(createPicker(), 'android')).toEqual({
    path: CONTENT_URI,
    name: 'mail.mbox',
    sizeBytes: 4,
  });
});

it.each([
  ['is a pipe', { isPipe: true }],
  ['has no size', { size: null }],
  ['is a pipe with a size of zero', { isPipe: true, size: 0 }],
])('copies an Android document that %s', async (_case, document) => {
  const file = await pickFile(createPicker(), 'android', document);

  expect(readFileSync(file.path, 'utf8')).toBe('From');
  expect(file.sizeBytes).toBe(4);
});

it("keeps the user's Android document on release", async () => {
  const picker = createPicker();

  await picker.releaseFile(await pickFile(picker, 'android'));

  expect(existsSync(getSourcePath())).toBe(true);
});

it("removes the iOS picker's copy on release", async () => {
  const picker = createPicker();
  const file = await pickFile(picker, 'ios');

  await picker.releaseFile(file);

  expect([file.path, getSourcePath()].filter(existsSync)).toEqual([]);
});

it('removes the copies of an earlier process at start', () => {
  mkdirSync(`${getDirectory()}/picked-files`);
  writeFileSync(`${getDirectory()}/picked-files/1`, 'From');

  createPicker();

  expect(existsSync(`${getDirectory()}/picked-files/1`)).toBe(false);
});
