import type { Biometrics, Device, OutgoingFile, Sharing } from '../../../src/services/device';
import { DatePicker } from './date-picker';
import { downloadBytes } from './download-bytes';
import { browserFilePicker } from './file-picker';
import { HtmlView } from './html-view';
import type { Host } from './remote-ports';

const BIOMETRIC_SECRET_KEY = 'preview.biometric-secret';

function createSharing(host: Host): Sharing {
  async function downloadFile({ path, mimeType }: OutgoingFile): Promise<void> {
    downloadBytes(await host.readFile(path), path.slice(path.lastIndexOf('/') + 1), mimeType);
  }

  return {
    openFile: downloadFile,
    shareFile: downloadFile,
    saveFile: (file) => downloadFile(file).then(() => true),
    openUrl(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
      return Promise.resolve();
    },
  };
}

function createBiometrics(host: Host): Biometrics {
  return {
    getMethodName: () => Promise.resolve('Face ID'),
    storeSecret: (secret) => host.setSecret(BIOMETRIC_SECRET_KEY, secret),
    readSecret: async () =>
      window.confirm('Simulated Face ID: recognize this face?')
        ? await host.getSecret(BIOMETRIC_SECRET_KEY)
        : null,
    deleteSecret: () => host.deleteSecret(BIOMETRIC_SECRET_KEY),
  };
}

export function createBrowserDevice(host: Host): Device {
  return {
    filePicker: browserFilePicker,
    sharing: createSharing(host),
    biometrics: createBiometrics(host),
    requestAuthorization: host.requestAuthorization,
    HtmlView,
    DatePicker,
    // A desktop browser has no haptics, screen timeout, app switcher or native modals.
    playHaptic: () => undefined,
    setKeepAwake: () => undefined,
    setSnapshotHidden: () => undefined,
    dismissModals: () => undefined,
  };
}
