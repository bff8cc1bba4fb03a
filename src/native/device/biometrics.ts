import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Biometrics } from '../../services/device';

const SECRET_KEY = 'biometric-unlock';
const OPTIONS: SecureStore.SecureStoreOptions = {
  // Items that require authentication cannot share a service with items that do not.
  keychainService: 'biometric-unlock',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Unlock your archive',
};

export const nativeBiometrics: Biometrics = {
  async getMethodName() {
    if (!SecureStore.canUseBiometricAuthentication()) {
      return null;
    }
    const types = await supportedAuthenticationTypesAsync();
    if (Platform.OS === 'ios') {
      return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
    }
    // Android lists the sensors that exist, not the one that the prompt will use.
    const isFingerprintOnly = types.every((type) => type === AuthenticationType.FINGERPRINT);
    return isFingerprintOnly ? 'fingerprint' : 'biometrics';
  },

  async storeSecret(secret) {
    // Updating an item keeps its old access control, which a new enrolment has invalidated.
    await SecureStore.deleteItemAsync(SECRET_KEY, OPTIONS);
    await SecureStore.setItemAsync(SECRET_KEY, secret, OPTIONS);
  },

  // A cancelled or failed prompt rejects.
  readSecret: () => SecureStore.getItemAsync(SECRET_KEY, OPTIONS).catch(() => null),
  deleteSecret: () => SecureStore.deleteItemAsync(SECRET_KEY, OPTIONS),
};
