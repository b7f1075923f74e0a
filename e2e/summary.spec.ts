import AxeBuilder from '@axe-core/playwright';
import { serverCalls } from './support/alerts.ts';
import { expect, shown, test } from './support/fixtures.ts';

const ID = 'SAMPLE000000000000001';
const HOUR = 3_600_000;
const button = (page, name) => shown(page, 'summary-sheet').getByRole('button', { name });
const summariesIn = (calls) => calls.filter((call) => call === 'POST /summaries').length;

/** Keeps the model from answering until the function that it gives is called. */
function holdModel({ summarizer }) {
  const { summarize } = summarizer;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  summarizer.summarize = (body) => released.then(() => summarize.call(summarizer, body));
  return release;
}

test('check 8: three sections and the notice, and a second tap asks nothing', async ({ app, page }) => {
  const calls = serverCalls(page);
  await app.open(`/meeting/${ID}`);
  await shown(page, 'summary-open').click();
  for (const name of ['Flow of discussion', 'Decisions', 'Speaker traits']) {
    await expect(shown(page, 'summary-sheet').getByRole('heading', { name })).toBeVisible();
  }
  await expect(shown(page, 'summary-notice')).toContainText('AI-generated and may be wrong');
  await expect(shown(page, 'summary-sheet')).toContainText(/Generated \d/);
  const { violations } = await new AxeBuilder({ page }).include('[data-testid="summary-sheet"]').analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await button(page, 'View the source remarks').click();
  await expect(shown(page, 'summary-sheet')).toBeHidden();
  await shown(page, 'summary-open').click();
  await expect(shown(page, 'summary-ready')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'summary-ready')).toBeVisible();
  expect(calls).toEqual(['PUT /device', 'POST /summaries']);
});

test('check 12: malformed output fails, and Retry recovers', async ({ app, page }) => {
  app.summarizer.malformed = true;
  await app.open(`/meeting/${ID}`);
  await shown(page, 'summary-open').click();
  await expect(shown(page, 'summary-failed')).toContainText('The summary failed');
  app.summarizer.malformed = false;
  await button(page, 'Retry').click();
  await expect(shown(page, 'summary-ready')).toBeVisible();
});

test('goes on while the sheet is closed', async ({ app, page }) => {
  const calls = serverCalls(page);
  const release = holdModel(app);
  await app.open(`/summary/${ID}`);
  await expect(shown(page, 'summary-loading')).toContainText('Writing the summary');
  await button(page, 'Close').click();
  await shown(page, 'summary-open').click();
  await expect(shown(page, 'summary-loading')).toBeVisible();
  await button(page, 'Close').click();
  release();
  await shown(page, 'summary-open').click();
  await expect(shown(page, 'summary-ready')).toBeVisible();
  expect(summariesIn(calls)).toBe(1);
});

for (const [timezoneId, generated] of [
  ['America/Los_Angeles', '31 Dec, 7:00'],
  ['Asia/Tokyo', '1 Jan, 0:00'],
  ['Pacific/Kiritimati', '1 Jan, 5:00'],
]) {
  test.describe(timezoneId, () => {
    const now = Date.parse('2027-12-31T15:00:00Z');
    test.use({ timezoneId, siteOptions: { now: () => now } });

    test('shows local time, and regenerates after 24 hours without risking the old one', async ({
      app,
      page,
    }) => {
      await page.clock.setSystemTime(now);
      await app.open(`/summary/${ID}`);
      await expect(shown(page, 'summary-sheet')).toContainText(`Generated ${generated}`);
      await expect(shown(page, 'summary-sheet')).toContainText('Can be regenerated after');
      await expect(button(page, 'Regenerate')).toBeHidden();

      await button(page, 'Close').click();
      await page.clock.setSystemTime(now + 25 * HOUR);
      await shown(page, 'summary-open').click();
      app.summarizer.malformed = true;
      await button(page, 'Regenerate').click();
      await expect(shown(page, 'summary-sheet')).toContainText('No new summary was made');
      await expect(shown(page, 'summary-ready')).toBeVisible();
      app.summarizer.malformed = false;
      await button(page, 'Retry').click();
      await expect(shown(page, 'summary-sheet')).toContainText('Can be regenerated after');
    });
  });
}

test.describe('with no model', () => {
  test.use({ siteOptions: { summarizer: undefined } });

  test('says so', async ({ app, page }) => {
    await app.open(`/summary/${ID}`);
    await expect(shown(page, 'summary-failed')).toContainText('no AI model set up');
  });
});
