import AxeBuilder from '@axe-core/playwright';
import { serverCalls } from './support/alerts.ts';
import { expect, shown, test } from './support/fixtures.ts';

test('names the source, states its independence and what the server is told', async ({ app, page }) => {
  await app.open('/settings');
  await expect(page.getByText(/National Diet Library’s Diet minutes search system/)).toBeVisible();
  await expect(page.getByText(/independent of the government/)).toBeVisible();
  await expect(page.getByText(/Nothing, until you switch on a notification/)).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
});

test('clearing the cache empties it, and keeps follows and what is unread', async ({ app, page }) => {
  await app.open('/timeline', { keywords: ['年金'] });
  await expect(shown(page, 'checked')).toContainText('Checked');
  const speechId = (
    await page
      .getByTestId(/^card-/)
      .first()
      .getAttribute('data-testid')
  ).slice('card-'.length);
  await page.goto(`${app.url}/health`);
  await page.evaluate(([issueId, order]) => {
    const saved = JSON.parse(localStorage['sample/read-state']);
    saved.data.follows.k0.unread = { [issueId]: [Number(order)] };
    localStorage['sample/read-state'] = JSON.stringify(saved);
  }, speechId.split('_'));

  await app.open('/settings');
  await expect(shown(page, 'cache-size')).toHaveText(/^[1-9]\d* KB$/);
  await shown(page, 'cache-clear').click();
  await shown(page, 'cache-clear-confirm').click();
  await expect(shown(page, 'cache-size')).toHaveText('0 KB');

  await page.reload();
  await expect(shown(page, 'tab-timeline')).toHaveAttribute('aria-label', 'Timeline · 1 new');
  await shown(page, 'tab-timeline').click();
  await expect(shown(page, 'chip-年金')).toBeVisible();
  await expect(shown(page, `card-${speechId}`)).toBeVisible();
});

test.describe('with no server', () => {
  test.use({ siteOptions: { hasBackend: false }, permissions: ['notifications'] });

  test('the controls that need one say why they are off', async ({ app, page }) => {
    const calls = serverCalls(page);
    await app.open('/settings', { keywords: ['年金'], notify: true });
    await expect(shown(page, 'master-switch')).toBeDisabled();
    await expect(shown(page, 'notify-hint')).toContainText('no server');
    await app.open('/keywords');
    await expect(shown(page, 'notify-toggle')).toBeDisabled();
    await expect(shown(page, 'notify-hint')).toContainText('no server');
    await app.open('/summary/SAMPLE000000000000001');
    await expect(shown(page, 'summary-sheet')).toContainText('no server');
    expect(calls).toEqual([]);
  });
});
