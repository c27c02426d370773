export function fakeNetwork() {
  const network = { online: true, isOnline: async () => network.online };
  return network;
}
