export function fakePhotos() {
  return {};
}
