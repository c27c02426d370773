import { test as base, expect } from '@playwright/test';

export { follow, visit } from '../../../scripts/browser';
export { expect };

/** Every browser test fails on a request to anything but the app's own server, and on any console error. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: ({}, use) => use(process.env.DAYMARK_URL),
  context: async ({ context, baseURL }, use) => {
    const faults = [];
    const isOutside = (url) => /^(http|ws)s?:/.test(url) && new URL(url).host !== new URL(baseURL).host;
    const noteRequest = (request) => isOutside(request.url()) && faults.push(`Request to ${request.url()}`);
    context.on('request', noteRequest);
    context.on('page', (page) => page.on('websocket', noteRequest));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    await use(context);
    expect(faults).toEqual([]);
  },
});
