import AxeBuilder from '@axe-core/playwright';
import { comeToForeground, serverCalls, watchingTest } from './support/alerts.ts';
import { expect, shown, test } from './support/fixtures.ts';

const toggleOf = (page, name) => page.getByRole('switch', { name: `Notifications for ${name}` });

async function answerPermissionWith(page, before, after = before) {
  await page.addInitScript(
    ([permission, answer]) => {
      window.Notification = { permission, requestPermission: async () => (Notification.permission = answer) };
    },
    [before, after],
  );
}

test('check 10: with permission denied the toggles are disabled and a hint shows', async ({ app, page }) => {
  await answerPermissionWith(page, 'denied');
  await app.open('/keywords', { keywords: ['消費税', '年金'] });
  await expect(shown(page, 'notify-hint')).toContainText('settings');
  await expect(toggleOf(page, '消費税')).toBeDisabled();
  await expect(toggleOf(page, '年金')).toBeDisabled();

  await page.evaluate(() => (Notification.permission = 'granted'));
  await comeToForeground(page);
  await expect(toggleOf(page, '年金')).toBeEnabled();
  await expect(shown(page, 'notify-hint')).toBeHidden();
});

watchingTest(
  'asks at the first toggle, and tells the server only then',
  async ({ app, page, serverTerms }) => {
    await answerPermissionWith(page, 'default', 'granted');
    const calls = serverCalls(page);
    await app.open('/keywords', { keywords: ['消費税', '年金'] });
    await expect(shown(page, 'checked')).toContainText('Checked');
    expect([calls, await page.evaluate(() => Notification.permission)]).toEqual([[], 'default']);

    const toggle = toggleOf(page, '年金');
    const { width, height } = await toggle.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    await toggle.click();
    await expect(toggle).toBeChecked();
    await expect.poll(serverTerms).toEqual(['年金']);
    const { violations } = await new AxeBuilder({ page }).include('[data-testid="notify-toggle"]').analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  },
);

watchingTest(
  'check 11: a swiped keyword leaves the list, the filters and the server',
  async ({ app, page, serverTerms }) => {
    const calls = serverCalls(page);
    await app.open('/keywords', { keywords: ['消費税'], notify: true });
    await expect.poll(() => calls).toContain('POST /alerts/collect');
    expect(await serverTerms()).toEqual(['消費税']);

    const { y } = await toggleOf(page, '消費税').boundingBox();
    await page.mouse.move(340, y - 20);
    await page.mouse.down();
    await page.mouse.move(30, y - 20, { steps: 12 });
    await page.mouse.up();

    await expect(toggleOf(page, '消費税')).toBeHidden();
    await expect.poll(serverTerms).toEqual([]);
    expect(calls).toContain('DELETE /follows/k0');
    await shown(page, 'tab-timeline').click();
    await expect(page.getByText('Follow a speaker or keyword to start')).toBeVisible();
    await expect(shown(page, 'chip-消費税')).toBeHidden();
  },
);

watchingTest(
  'the master switch clears the server and keeps the choices',
  async ({ app, page, serverTerms }) => {
    await app.open('/settings', { keywords: ['年金'], speakers: ['朝霧奈緒'], notify: true });
    await expect.poll(serverTerms).toEqual(['年金', '朝霧奈緒']);
    await shown(page, 'master-switch').click();
    await expect.poll(serverTerms).toEqual([]);

    await shown(page, 'tab-keywords').click();
    await expect(toggleOf(page, '年金')).toBeDisabled();
    await page.getByRole('button', { name: 'Switch on' }).click();
    await expect(toggleOf(page, '年金')).toBeChecked();
    await expect.poll(serverTerms).toEqual(['年金', '朝霧奈緒']);
  },
);

test('an open event leads to the filtered Timeline, past an open sheet, or else to All', async ({
  app,
  page,
}) => {
  const fire = (detail) =>
    page.evaluate((target) => dispatchEvent(new CustomEvent('alert-open', { detail: target })), detail);
  await app.open('/summary/SAMPLE000000000000001', { keywords: ['消費税', '年金'] });
  await expect(shown(page, 'summary-ready')).toBeVisible();
  await fire({ followId: 'k1' });
  await expect(page.getByRole('button', { name: '年金, selected' })).toBeVisible();
  await expect(shown(page, 'summary-sheet')).toBeHidden();
  await expect(shown(page, 'hit').first()).toHaveText('年金');

  await shown(page, 'tab-settings').click();
  await fire({ followId: 'deleted' });
  await expect(page.getByRole('button', { name: 'All, selected' })).toBeVisible();
});
