import { startReplay } from '@parliament/minutes/testing/recorded';
import { test as base, expect } from '@playwright/test';
import { seedFollows, startSite } from './site.ts';

export { untilQuiet } from './site.ts';
export { expect };

/** `app.open(path, follows?)` on the sample minutes. Any uncaught error in the page fails the test. */
export const test = base.extend({
  siteOptions: [{}, { option: true }],
  minutesUrl: [undefined, { option: true }],
  app: async ({ page, siteOptions, minutesUrl }, provide) => {
    const site = await startSite({ minutesUrl, ...siteOptions });
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    async function open(path, follows) {
      if (follows) await seedFollows(page, site, follows);
      await page.goto(site.url + path);
    }
    await provide({ ...site, open });
    await site.close();
    expect(errors).toEqual([]);
  },
});

/** The same on real minutes, with `replay` as the library. */
export const realTest = test.extend({
  replayOptions: [{ asOf: '2025-04-30' }, { option: true }],
  replay: async ({ replayOptions }, provide) => {
    const replay = await startReplay(replayOptions);
    await provide(replay);
    await replay.close();
  },
  minutesUrl: ({ replay }, provide) => provide(replay.url),
});

/** Screens lower in a stack or in other tabs stay in the page, hidden. */
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
