import { defineTable } from '@/db/table';
import type { VisaRule } from '../types/rule.types';

export const visaRulesTable = defineTable<VisaRule>('visa_rules', {
  id: 'plain',
  sequence: 'plain',
  name: 'plain',
  presetId: 'plain',
  zone: 'plain',
  countryCodes: 'json',
  kind: 'plain',
  maxDays: 'plain',
  windowDays: 'plain',
  yearStartMonth: 'plain',
  yearStartDate: 'plain',
  counting: 'plain',
  countFrom: 'plain',
  exemptions: 'json',
  active: 'boolean',
});
