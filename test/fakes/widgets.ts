/** Stores the last published snapshot after a JSON round trip, like the phone adapters. */
export function fakeWidgets() {
  const widgets = {
    snapshot: null,
    publish: async (snapshot) => void (widgets.snapshot = JSON.parse(JSON.stringify(snapshot))),
  };
  return widgets;
}
