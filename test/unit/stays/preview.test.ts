import { planStay, saveStay } from '@/features/stays/services/stay-entry.service';
import { describeChange } from '@/features/stays/utils/describe-change';
import { openApp } from '../../support/app';
import { createEntry, listStays, TODAY } from './support';

const MARCH_IN_FRANCE = { country: 'FR', start: '2025-03-01', end: '2025-03-10' };
const MADRID_FIX = { at: '2025-03-05T12:00:00+01:00', lat: 40.42, lon: -3.7 };

async function getNotes(app, entry, savedStay) {
  const { before, after } = await planStay(app.core, entry, savedStay);
  return describeChange(before, after, entry).map((note) => note.text);
}

test('a preview saves nothing', async () => {
  const app = await openApp({ today: TODAY });
  await planStay(app.core, createEntry('FR', '2025-03-01', '2025-03-10'));
  expect(await listStays(app)).toEqual([]);
  expect(app.ledger().days).toEqual([]);
});

test('the previewed days equal the saved days', async () => {
  const app = await openApp({ today: TODAY, stays: [MARCH_IN_FRANCE], fixes: [MADRID_FIX] });
  const entry = createEntry('US', '2025-03-11', '2025-03-20');
  const { after } = await planStay(app.core, entry);
  await saveStay(app.core, entry);
  expect(app.ledger().days).toEqual(after.days);
});

test.each([
  ['filled days', {}, createEntry('FR', '2025-03-01', '2025-03-10'), 'Fills 10 days that had no country.'],
  [
    'replaced days',
    { stays: [MARCH_IN_FRANCE] },
    createEntry('ES', '2025-03-01', '2025-03-10'),
    'Replaces 10 days in France.',
  ],
  [
    'a shared end day',
    { stays: [MARCH_IN_FRANCE] },
    createEntry('GB', '2025-03-10', '2025-03-12'),
    'Mar 10 is a travel day, shared with France.',
  ],
  [
    'kept recorded days',
    { fixes: [MADRID_FIX] },
    createEntry('FR', '2025-03-01', '2025-03-10'),
    'Keeps 1 day in Spain that you already have.',
  ],
  [
    'a new in-transit day',
    { stays: [MARCH_IN_FRANCE] },
    createEntry('US', '2025-03-11', '2025-03-12'),
    'Mar 10 will be in transit and won’t count.',
  ],
  [
    'a US territory',
    {},
    createEntry('PR', '2025-03-01', '2025-03-10'),
    'Days in Puerto Rico don’t count toward 330.',
  ],
  [
    'days before the tax home',
    { taxHomeStart: '2025-03-05' },
    createEntry('FR', '2025-03-01', '2025-03-10'),
    'Days before your tax home began on Mar 5 don’t count.',
  ],
  [
    'that today is not counted yet',
    {},
    createEntry('FR', '2025-06-01', TODAY),
    'Today joins the count at midnight.',
  ],
])('the preview reports %s', async (_name, scenario, entry, expectedNote) => {
  const app = await openApp({ today: TODAY, ...scenario });
  expect(await getNotes(app, entry)).toContain(expectedNote);
});

test('the preview of a shortened stay reports the days that lose their record', async () => {
  const app = await openApp({ today: TODAY, stays: [MARCH_IN_FRANCE] });
  const [savedStay] = await listStays(app);
  const notes = await getNotes(app, createEntry('FR', '2025-03-01', '2025-03-07'), savedStay);
  expect(notes).toEqual(['3 days in France will have no record.']);
});
