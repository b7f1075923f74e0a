import { newestFirst } from '@parliament/minutes';
import { remarksOfMeetings } from '@parliament/minutes/testing/recorded';
import { comeToForeground } from './support/alerts.ts';
import { expect, realTest as test, shown, untilQuiet } from './support/fixtures.ts';
import { scrollThrough } from './support/lists.ts';

const LATE_MEETING = '121705261X01420250221';
const WORD = '物価';

test.use({ permissions: ['notifications'] });

test('a late meeting gives one alert, whose tap shows its remarks', async ({ app, page, replay }) => {
  const answerTo = (path) => page.waitForResponse((response) => response.url().endsWith(path));
  await page.addInitScript(() => {
    window.raised = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(_, { body }) {
        window.raised.push(body);
      }
    };
  });
  replay.control({ withhold: [LATE_MEETING] });
  await app.open('/keywords');
  await shown(page, 'keyword-input').fill(WORD);
  await shown(page, 'keyword-input').press('Enter');
  await Promise.all([answerTo('/follows'), shown(page, 'notify-toggle').click()]);
  await untilQuiet(replay);
  await Promise.all([answerTo('/alerts/collect'), app.open('/settings')]);
  await app.runCheck();

  replay.control({ publish: [LATE_MEETING] });
  await app.runCheck();
  await comeToForeground(page);

  const late = remarksOfMeetings(replay.meetings)
    .flat()
    .filter(
      ({ issueId, speechOrder, text }) => issueId === LATE_MEETING && speechOrder && text.includes(WORD),
    )
    .sort(newestFirst);
  const alert = `${late.length} new remarks mention keyword ${WORD}`;
  await expect(shown(page, 'toast')).toContainText(alert);
  await shown(page, 'toast').getByRole('button', { name: 'Open' }).click();
  await expect(page).toHaveURL(/timeline\?follow=.+&show=new/);
  await expect(shown(page, 'late').first()).toBeVisible();
  expect(await scrollThrough(page)).toEqual(late.map(({ speechId }) => speechId));

  await app.runCheck();
  const [again] = await Promise.all([answerTo('/alerts/collect'), comeToForeground(page)]);
  expect(await again.json()).toEqual({ alerts: [] });
  expect(await page.evaluate(() => window.raised)).toEqual([alert]);
});
