import { useStore } from 'zustand';
import { createServiceContext } from '@/providers/service-context';
import type { SettingsService } from '../services/settings.service';
import type { Settings } from '../types/settings.types';

export const [SettingsContext, useSettingsService] = createServiceContext<SettingsService>('Settings');

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsService().store, (settings) => settings[key]);
}
