import { readFile } from 'node:fs/promises';

/** Clicks `button`, and returns the name and bytes of the file that it downloads. */
export async function downloadFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
