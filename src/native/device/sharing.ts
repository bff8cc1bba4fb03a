import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import { saveDocument } from '../../../modules/document-saver/document-saver';
import type { OutgoingFile, Sharing } from '../../services/device';
import { toFileUri } from '../file-uri';

const EXTERNAL_URL = /^(https?:\/\/|mailto:)/i;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile({ path, mimeType }: OutgoingFile): Promise<void> {
  await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
}

/** The share sheet of iOS lists the apps that display a file, and Android's does not. */
async function openInAndroidViewer(file: OutgoingFile): Promise<void> {
  try {
    // Without a type, Android uses the extension. Mail often declares application/octet-stream.
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(toFileUri(file.path)).contentUri,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app displays this type.
    await shareFile(file);
  }
}

async function saveToIosFiles({ path, mimeType }: OutgoingFile): Promise<boolean> {
  try {
    await Share.open({ urls: [toFileUri(path)], type: mimeType, saveToFiles: true });
    return true;
  } catch (error) {
    // The export picker rejects on cancel, whatever `failOnCancel` says.
    if ((error as { code?: unknown }).code === 'CANCELLED') {
      return false;
    }
    throw error;
  }
}

export const nativeSharing: Sharing = {
  openFile: (file) => (Platform.OS === 'ios' ? shareFile(file) : openInAndroidViewer(file)),
  shareFile,
  saveFile: (file) =>
    Platform.OS === 'ios' ? saveToIosFiles(file) : saveDocument(file.path, file.mimeType),

  async openUrl(url) {
    // Any other scheme would let a message address another app, or this one.
    if (!EXTERNAL_URL.test(url)) {
      throw new Error('url must have the http, https or mailto scheme');
    }
    await Linking.openURL(url);
  },
};
