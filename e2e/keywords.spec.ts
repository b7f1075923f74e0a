import { sampleRemarks } from '@parliament/minutes/sample';
import { expect, shown, test } from './support/fixtures.ts';
import { addKeyword, button, expectAccessible, keywordRows, openTab } from './support/keywords.ts';

const alert = (page) => page.locator('[role="alert"]:not([data-testid="toast"])').filter({ visible: true });

async function swipeLeft(page, row, pixels) {
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 60, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + width - 60 - pixels, y + 24, { steps: 12 });
  await page.mouse.up();
}

test('rejects a duplicate in any case, width or spacing, and keeps what was typed', async ({ app, page }) => {
  await app.open('/keywords', { keywords: ['consumption tax', 'ai', 'インボイス'] });
  for (const [typed, followed] of [
    ['Consumption Tax ', 'consumption tax'],
    ['AI', 'ai'],
    ['ＡＩ', 'ai'],
    ['ｲﾝﾎﾞｲｽ', 'インボイス'],
  ]) {
    await addKeyword(page, typed);
    await expect(alert(page)).toHaveText(`Duplicate: you already follow “${followed}”.`);
    await expect(page.getByTestId('keyword-input')).toHaveValue(typed);
  }
  await expect(keywordRows(page)).toHaveCount(3);
});

test('deletes by swipe, from the Timeline filters too, and undoes it', async ({ app, page }) => {
  await app.open('/keywords', { keywords: ['線状降水帯', '消費税'] });
  await expect(shown(page, 'recent-count').first()).toContainText('in the last 30 days');
  await swipeLeft(page, shown(page, 'keyword-row-消費税'), 220);
  await expect(keywordRows(page)).toHaveCount(1);
  await expect(page).toHaveURL(/\/keywords$/);
  await button(page, 'Undo').click();
  await expect(keywordRows(page)).toHaveCount(2);

  await button(page, 'Delete 消費税').click();
  await shown(page, 'tab-timeline').click();
  await expect(shown(page, 'chip-線状降水帯')).toBeVisible();
  await expect(page.getByTestId('chip-消費税')).toHaveCount(0);
});

test('keeps a row that is swiped only a little, and it still opens', async ({ app, page }) => {
  await app.open('/keywords', { keywords: ['消費税'] });
  const row = shown(page, 'keyword-row-消費税');
  const { x, y } = await row.boundingBox();
  await page.mouse.move(x + 200, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 170, y + 24, { steps: 30 });
  await page.mouse.move(x + 185, y + 24, { steps: 30 });
  await page.mouse.up();
  await expect.poll(async () => (await row.boundingBox()).x).toBe(x);
  await expect(page).toHaveURL(/\/keywords$/);
  await row.getByRole('button').first().click();
  await expect(page).toHaveURL(/\/keyword\//);
});

test('takes signs and rare characters as plain text', async ({ app, page }) => {
  await app.open('/keywords');
  for (const term of ['C++ (', '&', '𠮷'.repeat(30), '50%/?#']) {
    await addKeyword(page, term);
    await shown(page, `keyword-row-${term}`).getByRole('button').first().click();
    await expect(page).toHaveURL(/\/keyword\//);
    await page.reload();
    await expect(page.getByRole('heading', { name: term })).toBeVisible();
    await expect(page.getByText('No remarks found')).toBeVisible();
    await button(page, 'Back').click();
  }
  await addKeyword(page, '𠮷'.repeat(31));
  await expect(alert(page)).toHaveText('A keyword can have up to 30 characters.');
  await addKeyword(page, '\u3000');
  await expect(alert(page)).toHaveText('Type a keyword first.');
});

test('splits a list, and refuses the 51st keyword without losing it', async ({ app, page }) => {
  await app.open('/keywords', { keywords: Array.from({ length: 48 }, (_, index) => `語${index}`) });
  await addKeyword(page, '年金、関税, 防災');
  await expect(alert(page)).toContainText('a list or one phrase');
  await button(page, 'Follow as 3 keywords').click();
  await expect(page.getByText('Following 50 of 50')).toBeVisible();
  await expect(alert(page)).toHaveText('You can follow up to 50 keywords. Delete one to add another.');
  await expect(page.getByTestId('keyword-input')).toHaveValue('防災');
});

test('follows a starter theme with the chosen wordings, which can be edited', async ({ app, page }) => {
  await app.open('/keywords');
  await expect(shown(page, 'theme-選択的夫婦別姓')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'theme-選択的夫婦別姓').click();
  await button(page, '夫婦別姓, selected').click();
  await expect(shown(page, 'searched')).toHaveText([/^選択的夫婦別姓.*hit/, /^夫婦別氏.*hit/]);
  await expectAccessible(page);
  await button(page, 'Add').click();
  await expect(keywordRows(page)).toContainText('Also: 夫婦別氏');
  await expectAccessible(page);

  await keywordRows(page).getByRole('button').first().click();
  await button(page, 'Edit wordings').click();
  const sheet = shown(page, 'wordings-sheet');
  const field = shown(page, 'wording-input');
  await button(sheet, '夫婦別姓').click();
  for (const wording of ['旧姓', '通称']) {
    await field.fill(wording);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
  await field.fill('戸籍');
  await button(sheet, 'Done').click();
  await expect(alert(sheet)).toContainText('up to 4 other wordings');
  await button(sheet, 'Remove 旧姓').click();
  await expect(alert(sheet)).toBeHidden();
  await button(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
  await page.reload();
  await expect(
    page.getByText('Also: 夫婦別氏、夫婦別姓、通称、戸籍').filter({ visible: true }),
  ).toBeVisible();
});

test('opens a term that is not followed, and follows it by its star', async ({ app, page }) => {
  const hits = sampleRemarks().filter(({ speechOrder, text }) => speechOrder > 0 && text.includes('消費税'));
  await app.open('/keyword/消費税');
  await expect(shown(page, 'hit').first()).toHaveText('消費税');
  await openTab(page, 'Who');
  await expect(shown(page, 'coverage')).toContainText(`Covers all ${hits.length} hits`);
  await expectAccessible(page);
  await openTab(page, 'Trend');
  await expect(shown(page, 'trend-summary')).toContainText('Most in');
  await expectAccessible(page);

  await shown(page, 'follow-toggle').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'keyword-row-消費税')).toBeVisible();
});
