import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import { saveDocument } from '../../../modules/document-saver/document-saver';
import type { OutgoingFile, Sharing } from '../../services/device';
import { toFileUri } from '../file-uri';

const EXTERNAL_URL = /^(https?:\/\/|mailto:)/i;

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
  async shareFile({ path, mimeType }) {
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
  },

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
