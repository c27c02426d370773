import type { Notice, NotificationPermission, Notifier } from '@/services/notifier/notifier.types';
import { stored } from '../stored';
import { browserClock, useClockShift } from './clock';

interface Tray {
  permission: NotificationPermission;
  /** How the user answers the system's prompt. */
  answer: 'granted' | 'denied';
  pending: Notice[];
  shown: Notice[];
}

export const useTray = stored<Tray>('notifier', {
  permission: 'undetermined',
  answer: 'granted',
  pending: [],
  shown: [],
});

/** Takes the pending notices, less one, and shows those whose time has come. */
function settle(withoutId?: string, added: Notice[] = []): void {
  const now = browserClock.now();
  const isDue = ({ at }: Notice): boolean => (at ?? now) <= now;
  useTray.setState(({ permission, pending, shown }) => {
    const all = [...pending.filter((notice) => isDue(notice) || notice.id !== withoutId), ...added]
      .map((notice) => ({ ...notice, at: notice.at ?? now }))
      .sort((a, b) => a.at - b.at);
    return {
      pending: all.filter((notice) => !isDue(notice)),
      shown: permission === 'granted' ? [...shown, ...all.filter(isDue)] : shown,
    };
  });
}

settle();
useClockShift.subscribe(() => settle());

export const browserNotifier: Notifier = {
  permission: async () => useTray.getState().permission,
  async requestPermission() {
    const { permission, answer } = useTray.getState();
    if (permission === 'undetermined') useTray.setState({ permission: answer });
    return useTray.getState().permission;
  },
  schedule: async (notice) => settle(notice.id, [notice]),
  cancel: async (id) => settle(id),
  clear: async () => void useTray.setState({ pending: [], shown: [] }),
  // A tap in the developer panel loads its path, since a browser's navigator listens to nothing else.
  onOpen: () => () => undefined,
};
