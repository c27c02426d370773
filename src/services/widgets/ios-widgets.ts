import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import type { Widgets } from './widgets.types';

/** targets/widget/Snapshot.swift reads this key from the app group's user defaults. */
const STORAGE_KEY = 'snapshot';

export function createIosWidgets(): Widgets {
  const storage = new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);
  return {
    async publish(snapshot) {
      const json = JSON.stringify(snapshot);
      // WidgetKit rate-limits reloads requested from the background, so an unchanged snapshot requests none.
      if (storage.get(STORAGE_KEY) === json) return;
      storage.set(STORAGE_KEY, json);
      ExtensionStorage.reloadWidget();
    },
  };
}
