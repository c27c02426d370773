import { CITIES } from '../../dev/sample/cities';
import { expectAccessible } from './support/accessibility';
import { getButton, getField, getText } from './support/actions';
import { createJpeg } from './support/jpeg';
import { expect, follow, test, visit } from './support/test';

/** March 10 to 12 is the only gap. */
const HISTORY = {
  today: '2025-03-20',
  stays: [
    { country: 'CL', start: '2025-03-01', end: '2025-03-09' },
    { country: 'BR', start: '2025-03-13', end: '2025-03-20' },
  ],
};

const BUENOS_AIRES_JPEGS = ['09:15', '13:30', '23:40'].map((time) =>
  createJpeg(`2025:03:11 ${time}:00`, { lat: -34.6, lon: -58.38 }),
);

function visitAsPlusUser(page, path, photos = {}, history = HISTORY) {
  return visit(page, path, { history, standIns: { billing: { tier: 'plus' }, photos } });
}

async function chooseFiles(page, files, buttonName = 'Choose photos') {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

test('acceptance check 6: three geotagged photos make a gap day a photo-sourced day', async ({ page }) => {
  await visitAsPlusUser(page, '/');
  await getButton(page, 'Fill from photos').click();
  await chooseFiles(page, BUENOS_AIRES_JPEGS);
  await expect(page.getByTestId('photo-day')).toHaveText([/Argentina.*Tue, Mar 11 · 3 photos/]);
  await getButton(page, 'Accept 1 day').click();
  await expect(getText(page, '1 day added')).toBeVisible();
  await follow(page, '/day/2025-03-11');
  await expect(page.getByRole('dialog')).toContainText(/Argentina.*From your photos/);
});

test('a free user sees the paywall', async ({ page }) => {
  await visit(page, '/photos', { history: HISTORY });
  await expect(page.getByRole('radio', { name: /Plus/ }).first()).toBeVisible();
  await expect(getButton(page, 'Scan my photos')).toBeHidden();
});

test('the sample camera roll covers the sample history’s gap', async ({ page }) => {
  await visitAsPlusUser(page, '/photos', {}, 'sample');
  await getButton(page, 'Developer panel').click();
  await getButton(page, 'Load sample camera roll').click();
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Scan my photos').click();
  await expect(page.getByTestId('photo-day')).toHaveText([/France/, /France/, /France · United Kingdom/]);
  await expect(getButton(page, 'Accept all 3 days')).toBeVisible();
  await expectAccessible(page);
});

test('the preview lists skipped photos by reason', async ({ page }) => {
  await visitAsPlusUser(page, '/photos');
  await chooseFiles(page, [
    ...BUENOS_AIRES_JPEGS,
    createJpeg('2025:03:11 23:00:00', CITIES.Tokyo),
    createJpeg('2025:03:11 10:00:00'),
    createJpeg('2031:01:01 10:00:00', CITIES.Paris),
    { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
  ]);
  await page.getByRole('button', { name: /^4 photos left out/ }).click();
  await expect(page.getByTestId('skipped-photos')).toHaveText([
    /1 photo too far away/,
    /1 photo with no location/,
    /1 photo dated in the future/,
    /1 photo that couldn’t be read/,
  ]);
  await expectAccessible(page);
});

test('only the selected days are saved', async ({ page }) => {
  await visitAsPlusUser(page, '/photos');
  await chooseFiles(page, [
    ...BUENOS_AIRES_JPEGS,
    createJpeg('2025:03:12 15:00:00', { lat: -34.9, lon: -56.16 }),
  ]);
  await page.getByRole('checkbox', { name: /Uruguay/ }).click();
  await expect(getText(page, '1 new day')).toBeVisible();
  await getButton(page, 'Accept 1 day').click();
  await expect(getText(page, '1 day added')).toBeVisible();
});

test('undo restores the gap', async ({ page }) => {
  await visitAsPlusUser(page, '/photos');
  await chooseFiles(page, BUENOS_AIRES_JPEGS);
  await getButton(page, 'Accept 1 day').click();
  await getButton(page, 'Scan more').click();
  await getButton(page, 'Undo Chosen photos').click();
  await expect(page.getByRole('dialog')).toContainText('3 locations');
  await expectAccessible(page);
  await getButton(page, 'Undo backfill').click();
  await expect(getText(page, '3 days, Mar 10 – 12')).toBeVisible();
});

test('a scan in progress can be cancelled', async ({ page }) => {
  await visitAsPlusUser(page, '/photos', { pageDelayMs: 60_000 });
  await getButton(page, 'Scan my photos').click();
  await expect(page.getByRole('progressbar', { name: 'Reading your photos' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Scan my photos')).toBeVisible();
});

test('a first day after the last day of a gap from Review is refused beside its field', async ({ page }) => {
  await visitAsPlusUser(page, '/review');
  await getButton(page, 'Check photos').click();
  await expect(getField(page, 'First day')).toHaveValue('Mar 10, 2025');
  await getField(page, 'First day').fill('Mar 13, 2025');
  await getButton(page, 'Scan my photos').click();
  await expect(getText(page, 'The last day can’t be before the first.')).toBeInViewport();
  await expectAccessible(page);
});

test('limited access scans the photos that the user adds to the selection', async ({ page }) => {
  await visitAsPlusUser(page, '/photos', { access: 'limited' });
  await chooseFiles(page, BUENOS_AIRES_JPEGS, 'Select more');
  await page.waitForFunction(() => localStorage.getItem('daymark-dev:photos').includes('IMG_'));
  await getButton(page, 'Scan my photos').click();
  await expect(getButton(page, 'Accept 1 day')).toBeVisible();
  await expect(getText(page, 'Only the photos you selected')).toBeVisible();
});

test('redacted positions are explained', async ({ page }) => {
  await visitAsPlusUser(page, '/photos');
  await chooseFiles(page, [createJpeg('2025:03:11 10:00:00', { lat: 0, lon: 0 })]);
  await expect(getText(page, 'Your phone hid the location of 1 photo')).toBeVisible();
  await expectAccessible(page);
});

test('the picker remains available after access is denied', async ({ page }) => {
  await visitAsPlusUser(page, '/photos', { access: 'denied' });
  await getButton(page, 'Scan my photos').click();
  await expect(getText(page, 'Daymark can’t see your photos')).toBeVisible();
  await chooseFiles(page, BUENOS_AIRES_JPEGS);
  await expect(getButton(page, 'Accept 1 day')).toBeVisible();
});
