import { getNetworkStateAsync } from 'expo-network';

import { nativeNetwork } from '../../src/native/ports/network';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  getNetworkStateAsync: jest.fn(),
}));

// The Node adapter is a constant, so only the native one has behaviour to test.
it.each([
  [{ type: 'NONE', isConnected: false }, false],
  [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'UNKNOWN', isConnected: false }, true],
])('maps the network state %j to isOnline %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await nativeNetwork.isOnline()).toBe(expected);
});
