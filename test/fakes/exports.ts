export function fakeExports() {
  return {};
}
