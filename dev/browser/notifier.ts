import type { Notifier } from '@/services/notifier/notifier.types';

export const browserNotifier: Notifier = {
  permission: async () => 'undetermined',
  requestPermission: async () => 'denied',
  schedule: async () => undefined,
  cancel: async () => undefined,
  clear: async () => undefined,
  onOpen: () => () => undefined,
};
