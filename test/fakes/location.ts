export function fakeLocation() {
  return { onFixes: () => undefined };
}
