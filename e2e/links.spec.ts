import { expect, shown, test } from './support/fixtures.ts';

test.use({ actionTimeout: 20_000 });

const BUDGET = 'SAMPLE000000000000001';
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('every link opens its screen on a cold start, and keeps its address', async ({ app, page }) => {
  const links = {
    '/timeline': page.getByText('Follow a speaker or keyword to start'),
    '/speakers': shown(page, 'speaker-input'),
    '/speaker/朝霧奈緒': shown(page, 'profile').getByText('清流クラブ'),
    '/keywords': shown(page, 'keyword-input'),
    '/keyword/消費税': shown(page, 'hit').first(),
    '/archive': shown(page, 'archive-search'),
    [`/meeting/${BUDGET}`]: shown(page, `chair-${BUDGET}_001`),
    [`/meeting/${BUDGET}/102`]: page.getByTestId(new RegExp(`^(bubble|chair)-${BUDGET}_102$`)),
    [`/summary/${BUDGET}`]: shown(page, 'summary-ready'),
    '/reading': heading(page, 'Continue reading'),
    '/settings': shown(page, 'cache-clear'),
  };
  for (const [path, sign] of Object.entries(links)) {
    await app.open(path);
    await expect(sign, path).toBeInViewport();
    await expect(page).toHaveURL(app.url + encodeURI(path));
  }
});

test('a link to a detail screen has a way back to its tab', async ({ app, page }) => {
  await app.open('/speaker/朝霧%E3%80%80奈緒');
  await expect(heading(page, '朝霧奈緒')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(shown(page, 'speaker-input')).toBeVisible();
});

test('a malformed link gets a clear screen with a way on', async ({ app, page }) => {
  for (const path of [
    '/nowhere',
    '/keyword/%E3%81',
    '/keyword/100%',
    '/keyword/%20',
    `/keyword/${'長'.repeat(31)}`,
    '/speaker/%',
    '/speaker',
    '/meeting/123',
    `/meeting/${BUDGET}/first`,
    `/meeting/${BUDGET}/-1`,
    `/meeting/${BUDGET}/1/2`,
  ]) {
    await app.open(path);
    await expect(page.getByText('This link leads nowhere'), path).toBeVisible();
  }
  await page.getByRole('button', { name: 'Go to Timeline' }).click();
  await expect(page.getByText('Follow a speaker or keyword to start')).toBeVisible();
});

test('a well-formed link to nobody says so', async ({ app, page }) => {
  await app.open('/speaker/架空太郎');
  await page.getByRole('button', { name: 'Search speakers' }).click();
  await expect(shown(page, 'speaker-input')).toBeVisible();
});

for (const term of ['C++ (', 'a/b', '100%', '%41', '&', '𠮷', 'a?b#c', '..']) {
  test(`the keyword ${term} survives the address bar`, async ({ app, page }) => {
    await app.open('/keywords', { keywords: [term] });
    await shown(page, `keyword-row-${term}`).getByText(term, { exact: true }).click();
    await expect(page).toHaveURL(/\/keyword\b/);
    await page.reload();
    await expect(heading(page, term)).toBeVisible();
  });
}
