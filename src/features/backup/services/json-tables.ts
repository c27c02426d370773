import { dayEditsTable, staysTable } from '@/features/days/services/tables';
import { batchesTable, batchSchema } from '@/features/imports/services/tables';
import type { Interval } from '@/features/imports/types/batch.types';
import { plannedTripsTable } from '@/features/planner/services/tables';
import { plannedTripRowSchema } from '@/features/planner/utils/plan-schema';
import { taxAnswersSchema, taxAnswersTable } from '@/features/reports/services/tables';
import type { UsWork } from '@/features/reports/types/tax.types';
import { stayRowSchema } from '@/features/stays/utils/stay-schema';
import { visaRulesTable } from '@/features/visas/services/tables';
import { visaRuleRowSchema } from '@/features/visas/utils/rule-schema';
import { parseIso, toIso, type DayRange } from '@/utils/day';
import type { JsonTableKey } from '../types/backup.types';
import {
  createArrayCodec,
  createObjectCodec,
  createStringCodec,
  dayCodec,
  identityCodec,
  timestampCodec,
} from '../utils/codecs';
import { dayEditSchema } from '../utils/day-edit-schema';
import { defineJsonTable, type JsonTable } from './define-json-table';

const dayRangeCodecs = { start: dayCodec, end: dayCodec };
const intervalCodec = createObjectCodec<Interval>({ from: timestampCodec, to: timestampCodec });

/** Converts a stored key such as "FR 19723 19724" to "FR 2024-01-01 2024-01-02". */
function formatStayKey(stayKey: string): string {
  return stayKey.replace(/-?\d+/g, (day) => toIso(Number(day)));
}

function parseStayKey(text: string): string | null {
  const [country, ...isoDates] = text.split(' ');
  const days = isoDates.map(parseIso);
  return days.length === 2 && !days.includes(null) ? [country, ...days].join(' ') : null;
}

export const JSON_TABLES: Record<JsonTableKey, JsonTable<unknown>> = {
  stays: defineJsonTable(staysTable, {
    fileName: 'stays.json',
    rowSchema: stayRowSchema,
    primaryKey: 'id',
    fieldCodecs: {
      ...dayRangeCodecs,
      sequence: identityCodec,
      transitDays: createArrayCodec(dayCodec),
      savedAt: timestampCodec,
    },
  }),
  dayEdits: defineJsonTable(dayEditsTable, {
    fileName: 'day-edits.json',
    rowSchema: dayEditSchema,
    primaryKey: 'day',
    fieldCodecs: { day: dayCodec, overriddenAt: timestampCodec, deletions: createArrayCodec(intervalCodec) },
  }),
  rules: defineJsonTable(visaRulesTable, {
    fileName: 'visa-rules.json',
    rowSchema: visaRuleRowSchema,
    primaryKey: 'id',
    fieldCodecs: {
      sequence: identityCodec,
      maxDays: identityCodec,
      windowDays: identityCodec,
      yearStartMonth: identityCodec,
      yearStartDate: identityCodec,
      countFrom: dayCodec,
      exemptions: createArrayCodec(createObjectCodec<DayRange>(dayRangeCodecs)),
    },
  }),
  plans: defineJsonTable(plannedTripsTable, {
    fileName: 'planned-trips.json',
    rowSchema: plannedTripRowSchema,
    primaryKey: 'id',
    fieldCodecs: dayRangeCodecs,
  }),
  taxAnswers: defineJsonTable(taxAnswersTable, {
    fileName: 'tax-answers.json',
    rowSchema: taxAnswersSchema,
    primaryKey: 'taxYear',
    fieldCodecs: {
      taxYear: identityCodec,
      periodStart: dayCodec,
      residenceStart: dayCodec,
      residenceEnd: dayCodec,
      usWork: createArrayCodec(
        createObjectCodec<UsWork>({ ...dayRangeCodecs, days: identityCodec, income: identityCodec }),
      ),
    },
  }),
  batches: defineJsonTable(batchesTable, {
    fileName: 'imports.json',
    rowSchema: batchSchema,
    primaryKey: 'id',
    fieldCodecs: {
      ...dayRangeCodecs,
      sequence: identityCodec,
      pointCount: identityCodec,
      repeats: createArrayCodec(intervalCodec),
      stayKeys: createArrayCodec(createStringCodec(formatStayKey, parseStayKey)),
      createdAt: timestampCodec,
    },
  }),
};

export const JSON_TABLE_KEYS = Object.keys(JSON_TABLES) as JsonTableKey[];
