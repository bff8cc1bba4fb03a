import { View } from 'react-native';

/**
 * A Device whose methods are Jest mocks: script one with `mockResolvedValueOnce`, and assert on its
 * calls. By default the user cancels every picker and has no biometric method.
 */
export function createFakeDevice() {
  let biometricSecret = null;
  return {
    filePicker: { pickFiles: jest.fn(async () => []), releaseFile: jest.fn(async () => {}) },
    sharing: {
      openFile: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      saveFile: jest.fn(async () => false),
      openUrl: jest.fn(async () => {}),
    },
    biometrics: {
      getMethodName: jest.fn(async () => null),
      storeSecret: jest.fn(async (secret) => {
        biometricSecret = secret;
      }),
      readSecret: jest.fn(async () => biometricSecret),
      deleteSecret: jest.fn(async () => {
        biometricSecret = null;
      }),
    },
    playHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    setSnapshotHidden: jest.fn(),
    dismissModals: jest.fn(),
    requestAuthorization: jest.fn(async () => ({ type: 'cancelled' })),
    // Both keep their props, so a test can read `html` and fire `linkPress` or `select`.
    HtmlView: (props) => <View testID="html-view" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  };
}
