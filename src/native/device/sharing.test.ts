import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import { saveDocument } from '../../../modules/document-saver/document-saver';
import { nativeSharing } from './sharing';

jest.mock('react-native', () => ({ Platform: {}, Linking: { openURL: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.contentUri = uri.replace('file://', 'content://provider');
    }
  },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../../../modules/document-saver/document-saver', () => ({ saveDocument: jest.fn() }));

const FILE = { path: '/cache/Q1 #2.mbox', mimeType: 'application/mbox' };

beforeEach(() => jest.resetAllMocks());

it.each(['https://example.com', 'HTTP://example.com', 'mailto:nora@example.com'])(
  'opens %s',
  async (url) => {
    await nativeSharing.openUrl(url);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

it.each(['emailarchive://settings', 'file:///data', 'tel:1', 'intent://a#https://example.com'])(
  'refuses to open %s',
  async (url) => {
    await expect(nativeSharing.openUrl(url)).rejects.toThrow('scheme');
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

it('shares a file by its escaped URI', async () => {
  await nativeSharing.shareFile(FILE);

  expect(Share.open.mock.calls[0][0].url).toBe('file:///cache/Q1%20%232.mbox');
});

it('opens a file in an Android viewer with read permission', async () => {
  Platform.OS = 'android';

  await nativeSharing.openFile(FILE);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://provider/cache/Q1%20%232.mbox',
    flags: 1,
  });
  expect(Share.open).not.toHaveBeenCalled();
});

it('shares a file that no Android app can display', async () => {
  Platform.OS = 'android';
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await nativeSharing.openFile(FILE);

  expect(Share.open).toHaveBeenCalledTimes(1);
});

it('opens a file through the share sheet on iOS', async () => {
  Platform.OS = 'ios';

  await nativeSharing.openFile(FILE);

  expect(Share.open).toHaveBeenCalledTimes(1);
  expect(startActivityAsync).not.toHaveBeenCalled();
});

it('resolves to false when the iOS export picker is cancelled', async () => {
  Platform.OS = 'ios';
  Share.open.mockRejectedValue(Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' }));

  expect(await nativeSharing.saveFile(FILE)).toBe(false);
});

it('rejects when the iOS export fails', async () => {
  Platform.OS = 'ios';
  Share.open.mockRejectedValue(new Error('No space'));

  await expect(nativeSharing.saveFile(FILE)).rejects.toThrow('No space');
});

it("saves through Android's save dialog", async () => {
  Platform.OS = 'android';

  await nativeSharing.saveFile(FILE);

  expect(saveDocument).toHaveBeenCalledWith(FILE.path, FILE.mimeType);
});
