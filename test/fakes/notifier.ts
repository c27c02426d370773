/** Keeps what was scheduled in `pending`, and what was shown at once in `shown`. */
export function fakeNotifier() {
  const notifier = {
    status: 'granted',
    answer: 'granted',
    pending: new Map(),
    shown: [],
    permission: async () => notifier.status,
    requestPermission: async () => (notifier.status = notifier.answer),
    async schedule(notice) {
      if (notice.at === null) notifier.shown.push(notice);
      else notifier.pending.set(notice.id, notice);
    },
    cancel: async (id) => void notifier.pending.delete(id),
    async clear() {
      notifier.pending.clear();
      notifier.shown.length = 0;
    },
    onOpen: () => () => undefined,
  };
  return notifier;
}
