import ExpoScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';

import { getWindowPrivacy } from '../../../modules/window-privacy/window-privacy';
import { dismissModals, setSnapshotHidden } from './system-effects';

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(async () => {}),
  allowScreenCapture: jest.fn(async () => {}),
}));
jest.mock('../../../modules/window-privacy/window-privacy', () => {
  const nativeModule = {
    setSnapshotHidden: jest.fn(async () => {}),
    dismissModals: jest.fn(async () => {}),
  };
  return { getWindowPrivacy: () => nativeModule };
});

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('secures a recreated activity without clearing the flag in between', () => {
    setSnapshotHidden(true);
    setSnapshotHidden(true);

    expect(ExpoScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);
    expect(ExpoScreenCapture.allowScreenCapture).not.toHaveBeenCalled();
  });

  it('clears the flag however often it was set', () => {
    setSnapshotHidden(true);
    setSnapshotHidden(true);

    setSnapshotHidden(false);

    expect(ExpoScreenCapture.allowScreenCapture).toHaveBeenCalledTimes(1);
  });

  it('does not call the iOS module to dismiss modals', () => {
    dismissModals();

    expect(getWindowPrivacy().dismissModals).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('covers the whole window in the app switcher', () => {
    setSnapshotHidden(true);

    expect(getWindowPrivacy().setSnapshotHidden).toHaveBeenCalledWith(true);
  });

  it('dismisses the presented view controllers', () => {
    dismissModals();

    expect(getWindowPrivacy().dismissModals).toHaveBeenCalledTimes(1);
  });
});
