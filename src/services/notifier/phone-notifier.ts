import type { Notifier } from './notifier.types';

export const phoneNotifier: Notifier = {
  permission: async () => 'undetermined',
  requestPermission: async () => 'denied',
  schedule: async () => undefined,
  cancel: async () => undefined,
  clear: async () => undefined,
  onOpen: () => () => undefined,
};
