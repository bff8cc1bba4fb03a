import { supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { nativeBiometrics } from './biometrics';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 'fingerprint', FACIAL_RECOGNITION: 'face' },
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  canUseBiometricAuthentication: jest.fn(),
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it.each([
  ['ios', ['face'], 'Face ID'],
  ['ios', ['fingerprint'], 'Touch ID'],
  ['android', ['fingerprint'], 'fingerprint'],
  ['android', ['fingerprint', 'face'], 'biometrics'],
])('names the method on %s with the sensors %j', async (platform, types, expected) => {
  Platform.OS = platform;
  SecureStore.canUseBiometricAuthentication.mockReturnValue(true);
  supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await nativeBiometrics.getMethodName()).toBe(expected);
});

it('names no method when none is enrolled', async () => {
  SecureStore.canUseBiometricAuthentication.mockReturnValue(false);

  expect(await nativeBiometrics.getMethodName()).toBeNull();
});

it('stores the secret behind authentication', async () => {
  await nativeBiometrics.storeSecret('secret');

  expect(SecureStore.setItemAsync.mock.lastCall[2].requireAuthentication).toBe(true);
});

it('reads null when the prompt is cancelled', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User canceled the operation.'));

  expect(await nativeBiometrics.readSecret()).toBeNull();
});
