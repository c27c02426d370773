import { editDay } from '@/features/days/services/day-edit.service';
import { placeFix } from '@/features/days/utils/place-fix';
import { saveBatch } from '@/features/imports/services/batch.service';
import { taxAnswersTable } from '@/features/reports/services/tables';
import { findPreset } from '@/features/visas/constants/presets';
import { fromIso } from '@/utils/day';
import { applyScenario, toFix } from '../../../dev/scenario/apply-scenario';
import { openApp } from '../app';

export const TODAY = '2025-12-31';

export const createRange = (start, end) => ({ start: fromIso(start), end: fromIso(end) });

const LISBON = { lat: 38.722312, lon: -9.149345 };
const TOKYO = { lat: 35.689487, lon: 139.691711 };
const MEXICO_CITY = { lat: 19.420034, lon: -99.190078 };

const SCENARIO = {
  taxHomeStart: '2025-01-05',
  fixes: [
    { at: '2025-03-01T12:00:00Z', ...LISBON, speed: 1.5, altitude: 77.25 },
    { at: '2025-03-02T12:00:00Z', ...LISBON },
    { at: '2025-03-03T12:00:00Z', ...LISBON },
  ],
  stays: [{ country: 'FR', start: '2025-01-01', end: '2025-01-31' }],
  edits: [
    { date: '2025-01-10', inTransit: true },
    { date: '2025-01-20', country: 'US' },
    { date: '2025-03-03', deletePoints: true },
  ],
};

async function addBatches(core) {
  const createPoint = (source, at, position) =>
    placeFix(core.geo, toFix({ at, ...position }), { source, batchId: null, createdAt: core.clock.now() });
  const tokyoPoints = [1, 2, 3].map((date) =>
    createPoint('import', `2025-05-0${date}T12:00:00+09:00`, TOKYO),
  );
  const stays = [
    { country: 'TH', ...createRange('2025-07-01', '2025-07-10'), transitDays: [fromIso('2025-07-10')] },
  ];
  const photoPoints = [createPoint('photo', '2025-09-01T12:00:00-06:00', MEXICO_CITY)];
  await saveBatch(core, { kind: 'file', title: 'Timeline.json', points: tokyoPoints.slice(0, 2) });
  await saveBatch(core, { kind: 'file', title: '東京.gpx', points: tokyoPoints });
  await saveBatch(core, { kind: 'file', title: 'trips.csv', stays });
  await saveBatch(core, { kind: 'photos', title: 'Photos', points: photoPoints });
}

function addTaxAnswers({ db }) {
  const answers = {
    taxYear: 2025,
    test: 'residence',
    filerName: 'Zoë "Filer" O\'Example',
    periodStart: fromIso('2025-01-05'),
    employmentCountry: 'FR',
    residenceCountry: 'PT',
    residenceStart: fromIso('2024-01-01'),
    residenceEnd: fromIso('2025-12-30'),
    housing: 'rented',
    usWork: [{ country: 'US', ...createRange('2025-01-20', '2025-01-20'), days: 1, income: 450 }],
  };
  return db.write((sql) => taxAnswersTable.insert(sql, [answers]));
}

/** Opens an app on Plus with a non-null value in every user data column. `table-coverage.test.ts` enforces that. */
export async function openPopulatedApp(overrides = {}) {
  const app = await openApp({ today: TODAY }, overrides);
  const { core, planner, services, subscriptions, visas } = app;
  services.billing.tier = 'plus';
  await subscriptions.verify();
  await applyScenario(core, visas, SCENARIO);
  await editDay(core, fromIso('2025-01-10'), { claimed: true });
  await addBatches(core);
  await addTaxAnswers(core);
  await visas.save({
    ...findPreset('schengen').fields,
    name: '=Schengen, "tourist" stays',
    countFrom: fromIso('2025-01-02'),
    exemptions: [createRange('2025-01-25', '2025-01-28')],
  });
  await planner.save({ country: 'IT', ...createRange('2026-02-01', '2026-02-14') });
  await core.settings.update({
    accuracyMode: 'precise',
    timeZoneMode: 'position',
    appearance: 'dark',
    alertsOn: true,
    alertLeadDays: [14, 3],
    alertHour: 8,
    offeredPresets: ['schengen'],
  });
  await core.journal.catchUp();
  await app.refresh();
  return app;
}
