import Constants from 'expo-constants';

import { DEFAULT_SETTINGS } from '../core/archive/settings';
import type { Services } from '../services/services';
import { requestAuthorization } from './device/authorization';
import { nativeBiometrics } from './device/biometrics';
import { DatePicker } from './device/date-picker';
import { createFilePicker } from './device/file-picker';
import { HtmlView } from './device/html-view';
import { nativeSharing } from './device/sharing';
import {
  dismissModals,
  playHaptic,
  setKeepAwake,
  setSnapshotHidden,
} from './device/system-effects';
import { nativeClock } from './ports/clock';
import { nativeCrypto } from './ports/crypto';
import { nativeDatabaseDriver } from './ports/database';
import { nativeEncoding } from './ports/encoding';
import { createNativeFileSystem } from './ports/file-system';
import { nativeHttp } from './ports/http';
import { nativeNetwork } from './ports/network';
import { nativeSecrets } from './ports/secrets';
import { nativeTls } from './ports/tls';

function getMicrosoftClientId(): string | null {
  const clientId: unknown = Constants.expoConfig?.extra?.microsoftClientId;
  return typeof clientId === 'string' && clientId !== '' ? clientId : null;
}

export function createNativeServices(): Services {
  const fileSystem = createNativeFileSystem();
  return {
    ports: {
      clock: nativeClock,
      crypto: nativeCrypto,
      databaseDriver: nativeDatabaseDriver,
      encoding: nativeEncoding,
      fileSystem,
      http: nativeHttp,
      network: nativeNetwork,
      secrets: nativeSecrets,
      tls: nativeTls,
    },
    device: {
      filePicker: createFilePicker(fileSystem),
      sharing: nativeSharing,
      biometrics: nativeBiometrics,
      playHaptic,
      setKeepAwake,
      setSnapshotHidden,
      dismissModals,
      requestAuthorization,
      HtmlView,
      DatePicker,
    },
    settings: { ...DEFAULT_SETTINGS, microsoftClientId: getMicrosoftClientId() },
  };
}
