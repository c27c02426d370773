import type { Network } from './network.types';

export const phoneNetwork: Network = {};
