import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';

const appStateListeners = new Set();

// The preset's AppState is a mock that drops its listeners.
beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  };
});

/** `appState` is 'active', 'inactive' or 'background'. */
export function setAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Android delivers the press to the topmost modal, if any. Only for the android preset. */
export function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) {
    fireEvent(modal, 'requestClose');
  } else {
    act(() => DeviceEventEmitter.emit('hardwareBackPress', { timeStamp: 0 }));
  }
}
