import { axeFaults, doubleText, layoutFaults } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { TOURS } from './support/tours.ts';

const SETUPS = [
  { language: 'en', colorScheme: 'light', width: 320 },
  { language: 'ja', colorScheme: 'dark', width: 320 },
  { language: 'en', colorScheme: 'dark', width: 360, isTextDoubled: true },
  { language: 'ja', colorScheme: 'light', width: 360, isTextDoubled: true },
  // The four above give axe each language in each scheme.
  { language: 'ja', colorScheme: 'light', width: 1024, skipsAxe: true },
];

for (const { language, colorScheme, width, isTextDoubled, skipsAxe } of SETUPS) {
  const setup = `${language}-${colorScheme}-${width}${isTextDoubled ? '-doubled' : ''}`;

  test.describe(setup, () => {
    test.use({ locale: language, colorScheme, viewport: { width, height: 760 }, actionTimeout: 20_000 });

    for (const [subject, tour] of Object.entries(TOURS)) {
      test(`${subject} can be read and operated`, async ({ app, page, context }) => {
        if (isTextDoubled) await doubleText(page);
        const faults = [];
        async function check(state, sign) {
          await expect(sign.first()).toBeVisible();
          await page.evaluate(() => document.fonts.ready);
          if (process.env.SCREENSHOTS)
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${setup}/${subject}-${state}.png` });
          const audit = async () => [
            ...(await layoutFaults(page)),
            ...(skipsAxe ? [] : await axeFaults(page)),
          ];
          let found = await audit();
          // What is still fading in has too little contrast, so a fault must outlast that.
          if (found.length > 0) found = await page.waitForTimeout(700).then(audit);
          faults.push(...found.map((fault) => `${subject} ${state}: ${fault}`));
          expect(await page.locator('html').getAttribute('lang')).toBe(language);
        }
        await tour({ app, page, context, check });
        expect(faults).toEqual([]);
      });
    }
  });
}
