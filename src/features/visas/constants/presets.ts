import { dayOf } from '@/utils/day';
import type { Preset, RuleFields } from '../types/rule.types';

export const BLANK_RULE: RuleFields = {
  name: '',
  presetId: null,
  zone: null,
  countryCodes: [],
  kind: 'rolling',
  maxDays: 90,
  windowDays: 180,
  yearStartMonth: 1,
  yearStartDate: 1,
  counting: 'presence',
  countFrom: null,
  exemptions: [],
  active: true,
};

type Entry = Pick<Preset, 'id' | 'note' | 'source'> & Partial<RuleFields & Pick<Preset, 'asOf'>>;

const SOURCES_READ = dayOf(2027, 1, 7);
const PASSPORT_INDEX = { source: 'Passport Index data', asOf: dayOf(2026, 2, 17) };
const SIX_MONTHS = 'Six months is 181 to 184 days, so the limit is set to 180, which is always inside it.';
const CHECK_STAMP = 'The border officer can grant fewer days. Set the limit to what you were given.';

const STAY_LIMITS: Entry[] = [
  {
    id: 'schengen',
    name: 'Schengen Area',
    zone: 'schengen',
    maxDays: 90,
    windowDays: 180,
    note: 'Your entry and exit dates both count. Ireland, Cyprus and overseas territories are outside.',
    source: 'European Commission, short-stay calculator manual',
  },
  {
    id: 'canada',
    name: 'Canada',
    countryCodes: ['CA'],
    kind: 'visit',
    maxDays: 180,
    note: SIX_MONTHS,
    source: 'Immigration, Refugees and Citizenship Canada',
  },
  {
    id: 'colombia-visit',
    name: 'Colombia visit',
    countryCodes: ['CO'],
    kind: 'visit',
    maxDays: 90,
    note: 'Colombia also allows no more than 180 days in a calendar year.',
    source: 'velezproperty.com',
  },
  {
    id: 'colombia-year',
    name: 'Colombia year',
    countryCodes: ['CO'],
    kind: 'yearly',
    maxDays: 180,
    note: 'Colombia also allows no more than 90 days on one entry.',
    source: 'velezproperty.com',
  },
  {
    id: 'costa-rica',
    name: 'Costa Rica',
    countryCodes: ['CR'],
    kind: 'visit',
    maxDays: 180,
    note: CHECK_STAMP,
    ...PASSPORT_INDEX,
  },
  {
    id: 'japan',
    name: 'Japan',
    countryCodes: ['JP'],
    kind: 'visit',
    maxDays: 90,
    note: CHECK_STAMP,
    ...PASSPORT_INDEX,
  },
  {
    id: 'mexico',
    name: 'Mexico',
    countryCodes: ['MX'],
    kind: 'visit',
    maxDays: 180,
    note: CHECK_STAMP,
    ...PASSPORT_INDEX,
  },
  {
    id: 'serbia',
    name: 'Serbia',
    countryCodes: ['RS'],
    maxDays: 90,
    windowDays: 184,
    note: 'The limit is 90 days in six months. The window is set to the longest six months, 184 days.',
    source: 'US Embassy in Serbia',
  },
  {
    id: 'turkiye',
    name: 'Türkiye',
    countryCodes: ['TR'],
    maxDays: 90,
    windowDays: 180,
    note: 'These days are separate from your Schengen days.',
    source: 'antalyahomes.com, on the December 2023 decree',
  },
  {
    id: 'uk',
    name: 'United Kingdom',
    countryCodes: ['GB'],
    kind: 'visit',
    maxDays: 180,
    note: SIX_MONTHS,
    source: 'GOV.UK',
  },
];

const TAX_LIMITS: Entry[] = [
  {
    id: 'colombia-tax',
    name: 'Colombia tax residence',
    countryCodes: ['CO'],
    maxDays: 183,
    windowDays: 365,
    note: 'More than 183 days in any 365 makes you a tax resident.',
    source: 'medellinlawyer.com',
  },
  {
    id: 'portugal-tax',
    name: 'Portugal tax residence',
    countryCodes: ['PT'],
    maxDays: 183,
    windowDays: 366,
    counting: 'midnight',
    note: 'More than 183 nights in any 12 months makes you a tax resident. The window is set to the longest 12 months, 366 days.',
    source: 'nomad-tax.com, on the 2015 tax code',
  },
  {
    id: 'spain-tax',
    name: 'Spain tax residence',
    countryCodes: ['ES'],
    kind: 'yearly',
    maxDays: 183,
    note: 'More than 183 days in a calendar year makes you a tax resident. Spain may count short absences too.',
    source: 'Agencia Tributaria, 2023 manual',
  },
  {
    id: 'thailand-tax',
    name: 'Thailand tax residence',
    countryCodes: ['TH'],
    kind: 'yearly',
    maxDays: 179,
    note: '180 days or more in a calendar year makes you a tax resident, so the limit is 179.',
    source: 'dayva.io, October 2025',
  },
  {
    id: 'uk-tax',
    name: 'UK tax residence',
    countryCodes: ['GB'],
    kind: 'yearly',
    maxDays: 182,
    yearStartMonth: 4,
    yearStartDate: 6,
    counting: 'midnight',
    note: '183 midnights or more in a tax year makes you a resident, so the limit is 182. Ties to the UK lower it.',
    source: 'HM Revenue & Customs, RDR3 (2014)',
  },
];

function toPreset(
  purpose: Preset['purpose'],
  { id, note, source, asOf = SOURCES_READ, ...fields }: Entry,
): Preset {
  return {
    id,
    purpose,
    note,
    source,
    asOf,
    fields: { ...BLANK_RULE, windowDays: null, presetId: id, ...fields },
  };
}

/** The stay limits are those of a US passport. */
export const PRESETS: readonly Preset[] = [
  ...STAY_LIMITS.map((entry) => toPreset('stay', entry)),
  ...TAX_LIMITS.map((entry) => toPreset('tax', entry)),
];

export function findPreset(id: string | null | undefined): Preset | undefined {
  return PRESETS.find((preset) => preset.id === id);
}
