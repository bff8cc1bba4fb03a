import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Network } from '../../core/ports/network';

export const nativeNetwork: Network = {
  // On Android, `isConnected` is also false for an unrecognized transport or a failed lookup.
  isOnline: async () => (await getNetworkStateAsync()).type !== NetworkStateType.NONE,
};
