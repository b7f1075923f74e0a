import { newestFirst } from '@parliament/minutes';
import { sampleRemarks } from '@parliament/minutes/sample';
import { expect, shown, test } from './support/fixtures.ts';
import { cardsOnScreen, remarkList, scrollThrough } from './support/lists.ts';
import { findAndFollow, openProfile, speakerRow, speakersFound } from './support/search.ts';

const idsBy = (name, word = '') =>
  sampleRemarks()
    .filter(({ speaker, text }) => speaker === name && text.includes(word))
    .sort(newestFirst)
    .map(({ speechId }) => speechId);
const firstCard = async (page) => (await cardsOnScreen(page))[0];

test('goes from a fresh install to a timeline of one followed speaker', async ({ app, page }) => {
  await app.open('/');
  await expect(page.getByText('Follow a speaker or keyword to start')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add keyword' })).toBeVisible();
  await page.getByRole('button', { name: /speaker/i }).click();

  await shown(page, 'speaker-input').fill('原');
  await expect(page.getByText('Type at least 2 characters.')).toBeVisible();
  await findAndFollow(page, '原　千景', '原千景');
  expect(await speakersFound(page)).toEqual(['原千景', '柚原千景']);

  await shown(page, 'tab-timeline').click();
  expect(await scrollThrough(page)).toEqual(idsBy('原千景'));
});

test('follows a witness, whose profile shows the remarks', async ({ app, page }) => {
  await app.open('/speakers');
  await findAndFollow(page, '綾瀬川', '綾瀬川理');
  await expect(speakerRow(page, '綾瀬川理')).toContainText('参考人');
  await openProfile(page, '綾瀬川理');
  await expect(shown(page, 'profile')).toContainText('東雲台大学経済学部教授');
  await expect(shown(page, 'notify-toggle')).toBeVisible();
  await expect.poll(() => firstCard(page)).toBe(idsBy('綾瀬川理')[0]);
});

test('finds a member who last spoke in 1947, and nobody for the front matter', async ({ app, page }) => {
  await app.open('/speakers');
  await shown(page, 'speaker-input').fill('カジウラ');
  await expect(speakerRow(page, '梶浦源之助')).toContainText(/Last spoke \d+ May 1947/);
  await shown(page, 'speaker-input').fill('会議録情報');
  await expect(page.getByText('Nobody found')).toBeVisible();
});

test('refuses the 201st speaker and says why', async ({ app, page }) => {
  await app.open('/speakers', { speakers: Array.from({ length: 200 }, (_, index) => `架空${index}号`) });
  await shown(page, 'speaker-input').fill('朝霧');
  await page.getByRole('button', { name: 'Follow 朝霧奈緒' }).click();
  await expect(shown(page, 'toast')).toContainText('up to 200 speakers');
  await page.getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByText('Following (200)')).toBeVisible();
});

test('offline, search is disabled with the reason and follows stay readable', async ({
  app,
  page,
  context,
}) => {
  await app.open('/speakers', { speakers: ['朝霧奈緒'] });
  await expect(speakerRow(page, '朝霧奈緒')).toContainText('Last spoke');
  await context.setOffline(true);
  await expect(shown(page, 'speaker-input')).not.toBeEditable();
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await openProfile(page, '朝霧奈緒');
  await expect.poll(() => firstCard(page)).toBe(idsBy('朝霧奈緒')[0]);
});

test("narrows a profile by the reader's keyword with its wordings, or by any word", async ({ app, page }) => {
  await app.open('/speaker/鷺沢文乃', { keywords: [['どこにもない語', '夫婦別氏']] });
  await shown(page, 'theme-どこにもない語').click();
  await expect.poll(() => firstCard(page)).toBe(idsBy('鷺沢文乃', '夫婦別氏')[0]);
  await expect(shown(page, 'hit').first()).toHaveText('夫婦別氏');

  await shown(page, 'theme-input').fill('C++ (');
  await shown(page, 'theme-input').press('Enter');
  await expect(remarkList(page)).toContainText('No remark by 鷺沢文乃 mentions “C++ (”');
  await shown(page, 'theme-all').click();
  await expect.poll(() => firstCard(page)).toBe(idsBy('鷺沢文乃')[0]);
});
