import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import { countrySchema, daySchema } from '@/utils/field-schemas';
import type { Settings } from '../types/settings.types';

export const taxHomeStartSchema = daySchema.nullable().defined();

export const settingsSchema: ObjectSchema<Settings> = object({
  onboardingDone: boolean().required(),
  trackingOn: boolean().required(),
  accuracyMode: string().oneOf(['low', 'precise']).required(),
  silenceReminder: boolean().required(),
  homeCountry: countrySchema,
  taxHomeStart: taxHomeStartSchema,
  timeZoneMode: string().oneOf(['device', 'position']).required(),
  appearance: string().oneOf(['system', 'light', 'dark']).required(),
  alertsOn: boolean().required(),
  alertLeadDays: array(number().integer().min(0).max(365).required()).required(),
  alertHour: number().integer().min(0).max(23).required(),
  offeredPresets: array(string().required()).required(),
});
