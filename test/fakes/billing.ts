export function fakeBilling() {
  return {};
}
