import NetInfo from '@react-native-community/netinfo';
import type { Network } from './network.types';

// Left to itself, netinfo calls a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneNetwork: Network = {
  // `fetch` would give a cached state, and iOS reports no changes to an app in the background.
  isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
};
