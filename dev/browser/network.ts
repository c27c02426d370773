import type { Network } from '@/services/network/network.types';

export const browserNetwork: Network = { isOnline: async () => navigator.onLine };
