export function fakePrinter() {
  return {};
}
