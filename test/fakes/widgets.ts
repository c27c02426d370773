export function fakeWidgets() {
  return {};
}
