import { newestFirst } from '@parliament/minutes';
import { sampleRemarks } from '@parliament/minutes/sample';
import { expect, shown, test } from './support/fixtures.ts';
import { cardsOnScreen, scrollThrough } from './support/lists.ts';

const expectedIds = (isWanted) =>
  sampleRemarks()
    .filter((remark) => remark.speechOrder > 0 && isWanted(remark))
    .sort(newestFirst)
    .map(({ speechId }) => speechId);

test('merges follows newest first, each remark once, and narrows by chip', async ({ app, page }) => {
  await app.open('/timeline', { speakers: ['朝霧奈緒'], keywords: ['消費税'] });
  expect(await scrollThrough(page)).toEqual(
    expectedIds(({ speaker, text }) => speaker === '朝霧奈緒' || text.includes('消費税')),
  );

  await shown(page, 'chip-消費税').click();
  expect(await scrollThrough(page)).toEqual(expectedIds(({ text }) => text.includes('消費税')));
});

test('centres the excerpt on a hit at the end of a long speech', async ({ app, page }) => {
  await app.open('/timeline', { keywords: ['線状降水帯'] });
  await expect(shown(page, 'hit')).toHaveText('線状降水帯');
});

test("folds a followed chair's calls, and unfolds them on a tap", async ({ app, page }) => {
  await app.open('/timeline', { speakers: ['高遠誠治'] });
  const calls = page.getByRole('button', { name: /procedural calls/ }).first();
  await expect(calls).toBeVisible();
  const firstCall = (await calls.getAttribute('data-testid')).replace('calls-', '');
  await calls.click();
  await expect.poll(() => cardsOnScreen(page)).toContain(firstCall);
});

test('loses no follow when the app is open in two tabs', async ({ app, page, context }) => {
  const other = await context.newPage();
  await app.open('/keywords');
  await other.goto(`${app.url}/keywords`);
  await expect(shown(page, 'keyword-input')).toBeVisible();
  for (const [tab, term] of [
    [other, '年金'],
    [page, '消費税'],
  ]) {
    await shown(tab, 'keyword-input').fill(term);
    await shown(tab, 'keyword-input').press('Enter');
    await expect(shown(tab, 'notify-toggle')).toHaveCount(term === '年金' ? 1 : 2);
  }
  await app.open('/timeline');
  await expect(shown(page, 'chip-年金')).toBeVisible();
  await expect(shown(page, 'chip-消費税')).toBeVisible();
});

test('shows the chip of a follow that a link filters by, however many there are', async ({ app, page }) => {
  const keywords = [...Array.from({ length: 30 }, (_, i) => `論点${i}`), '年金'];
  await app.open('/timeline?follow=k30', { keywords });
  await expect(shown(page, 'chip-年金')).toBeInViewport();
  await expect(shown(page, 'hit').first()).toHaveText('年金');
});
