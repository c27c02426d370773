import type { Settings } from '@/features/settings/types/settings.types';
import { settingsSchema } from '@/features/settings/utils/settings-schema';
import type { BackupSettings } from '../types/backup.types';
import { createObjectCodec, dayCodec, identityCodec } from './codecs';
import { parseJson, serializeJson, validateValue } from './json-file';

export const SETTINGS_FILE_NAME = 'settings.json';

const backupSettingsSchema = settingsSchema.omit(['onboardingDone']);

const settingsCodec = createObjectCodec<BackupSettings>({
  taxHomeStart: dayCodec,
  alertLeadDays: identityCodec,
  alertHour: identityCodec,
});

function stripUnknownKeys(settings: BackupSettings): BackupSettings {
  return backupSettingsSchema.cast(settings, { stripUnknown: true });
}

export function serializeSettings(settings: Settings): string {
  return serializeJson(settingsCodec.encode(stripUnknownKeys(settings)));
}

export function parseSettings(text: string): BackupSettings {
  const decoded = settingsCodec.decode(parseJson(SETTINGS_FILE_NAME, text));
  return stripUnknownKeys(validateValue(backupSettingsSchema, decoded, SETTINGS_FILE_NAME));
}
