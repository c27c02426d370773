export function fakeFilePicker() {
  return {};
}
