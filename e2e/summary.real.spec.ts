import { createStandInSummarizer } from '../apps/server/src/start.ts';
import { expect, realTest as test, shown } from './support/fixtures.ts';

const BUDGET = '121705261X01420250221';

test.use({ siteOptions: { summarizer: createStandInSummarizer(() => true) } });

test('a long meeting opened near its end is summarised from its start, and says so', async ({
  app,
  page,
  replay,
}) => {
  await app.open(`/meeting/${BUDGET}/440`);
  const [request] = await Promise.all([
    page.waitForRequest('**/summaries'),
    shown(page, 'summary-open').click(),
  ]);
  const { input, truncated } = request.postDataJSON();
  const first = replay.meetings.find(({ issueID }) => issueID === BUDGET).speechRecord[1];
  expect([[...input].length, truncated, input.split(': ')[0]]).toEqual([60_000, true, first.speaker]);

  await expect(shown(page, 'summary-truncated')).toContainText('only the first 60,000 characters');
  await page.getByRole('button', { name: 'See decisions in the minutes' }).click();
  await expect(shown(page, 'summary-sheet')).toBeHidden();
  await expect(page.getByRole('dialog').getByText('Decisions').first()).toBeVisible();
});
