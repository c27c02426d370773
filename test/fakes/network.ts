export function fakeNetwork() {
  return {};
}
