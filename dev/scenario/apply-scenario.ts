import { editDay } from '@/features/days/services/day-edit.service';
import { saveFixes } from '@/features/days/services/intake';
import { readPoints } from '@/features/days/services/points';
import type { Core } from '@/features/days/types/core.types';
import { addStays } from '@/features/stays/services/stay.service';
import type { VisasService } from '@/features/visas/services/visas.service';
import type { Fix } from '@/services/location/fix.types';
import { fromIso } from '@/utils/day';
import { countrySchema } from '@/utils/field-schemas';
import { addRules } from './rules';
import type { Scenario, ScenarioFix } from './scenario.types';

export function toFix({
  at,
  lat,
  lon,
  accuracy = 20,
  speed,
  altitude,
}: ScenarioFix): Fix & { tzOffsetMin: number } {
  const zone = /T.*(?:Z|([+-])(\d\d):?(\d\d))$/.exec(at);
  if (!zone) throw new Error(`The time "${at}" needs the phone’s offset, as in 2025-06-03T10:00:00+01:00.`);
  const [, sign, hours = 0, minutes = 0] = zone;
  const tzOffsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return { timestamp: Date.parse(at), tzOffsetMin, lat, lon, accuracyM: accuracy, speed, altitude };
}

/** Plays a scenario into the app through the services that its screens and its background task use. */
export async function applyScenario(
  core: Core,
  visas: VisasService,
  scenario: Scenario,
  importFile?: (path: string) => Promise<void>,
): Promise<void> {
  await core.settings.update({
    onboardingDone: true,
    homeCountry: countrySchema.validateSync(scenario.home ?? 'US'),
    taxHomeStart: scenario.taxHomeStart ? fromIso(scenario.taxHomeStart) : null,
  });
  await saveFixes(core, (scenario.fixes ?? []).map(toFix));
  await core.journal.catchUp();
  for (const path of scenario.imports ?? []) await importFile?.(path);
  for (const { country, start, end } of scenario.stays ?? []) {
    await addStays(core, [{ country, start: fromIso(start), end: fromIso(end) }]);
  }
  for (const { date, country, inTransit, deletePoints } of scenario.edits ?? []) {
    const day = fromIso(date);
    const points = deletePoints
      ? await core.db.read((sql) => readPoints(sql, { start: day, end: day }, 'device'))
      : [];
    await editDay(core, day, { overrideCountry: country, inTransit, deletePoints: points });
  }
  await addRules(visas, scenario.rules ?? []);
}
