/** Keeps what was scheduled in `pending`, and what was shown in `shown`. `deliver` shows what has fallen due. */
export function fakeNotifier(clock) {
  const notifier = {
    status: 'granted',
    answer: 'granted',
    pending: new Map(),
    shown: [],
    permission: async () => notifier.status,
    requestPermission: async () => (notifier.status = notifier.answer),
    async schedule(notice) {
      notifier.pending.delete(notice.id);
      if (notice.at === null) notifier.shown.push(notice);
      else notifier.pending.set(notice.id, notice);
    },
    cancel: async (id) => void notifier.pending.delete(id),
    async clear() {
      notifier.pending.clear();
      notifier.shown.length = 0;
    },
    onOpen: () => () => undefined,
    deliver() {
      const due = [...notifier.pending.values()].filter(({ at }) => at <= clock.now());
      for (const notice of due.sort((a, b) => a.at - b.at)) {
        notifier.pending.delete(notice.id);
        notifier.shown.push(notice);
      }
    },
  };
  return notifier;
}
