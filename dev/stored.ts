import { Storage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const phoneStorage: StateStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};

/** The state of a stand-in. It outlives a reload, apart from the app's database, as the real thing's would. */
export function stored<State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> {
  const storage = createJSONStorage<State>(() => (Platform.OS === 'web' ? localStorage : phoneStorage));
  return create<State>()(persist(() => initial, { name: `daymark-dev:${name}`, storage }));
}
