export function fakeDevice() {
  const opened = [];
  return {
    opened,
    appVersion: '1.0.0',
    weekStart: () => 0,
    dateOrder: () => 'month-first',
    tick: () => undefined,
    openUrl: async (url) => void opened.push(url),
    openSystemSettings: async () => void opened.push('settings'),
  };
}
