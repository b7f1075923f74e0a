import { todayInJapan } from '@parliament/minutes';
import { sampleRemarks } from '@parliament/minutes/sample';
import { expect, shown, test } from './support/fixtures.ts';
import { meetingsFound, pick } from './support/search.ts';

const meetings = sampleRemarks().filter(({ speechOrder }) => speechOrder === 0);
const idsWhere = (isWanted) => meetings.filter(isWanted).map(({ issueId }) => issueId);

test('May 1947 lists the first session from the 20th, and a row opens its meeting', async ({ app, page }) => {
  await app.open('/archive');
  await pick(page, 'archive-year', '1947');
  await pick(page, 'archive-month', 'May');
  await shown(page, 'archive-search').click();

  const [representatives, councillors, later] = idsWhere(({ session }) => session === 1);
  await expect.poll(() => meetingsFound(page)).toEqual([later, representatives, councillors]);
  await expect(shown(page, `meeting-${representatives}`)).toContainText(
    /20 May 1947.*本会議.*House of Representatives · Session 1 · No\. 1/,
  );
  await shown(page, `meeting-${later}`).click();
  await expect(page).toHaveURL(new RegExp(`/meeting/${later}`));
});

test('blocks a future year and a month before the first sitting, with the reason', async ({ app, page }) => {
  await app.open('/archive');
  await pick(page, 'archive-year', String(Number(todayInJapan().slice(0, 4)) + 1));
  await expect(page.getByRole('alert')).toContainText('in the future');
  await expect(shown(page, 'archive-search')).toBeDisabled();

  await pick(page, 'archive-year', '1947');
  await expect(shown(page, 'archive-search')).toBeEnabled();
  await pick(page, 'archive-month', 'April');
  await expect(page.getByRole('alert')).toContainText('20 May 1947');
  await expect(shown(page, 'archive-search')).toBeDisabled();
});

test('takes full-width digits and stray spaces, and keeps the form for a change', async ({ app, page }) => {
  await app.open('/archive');
  await shown(page, 'archive-name').fill(' 本　会議 ');
  await shown(page, 'archive-session').fill('　１');
  await page.getByRole('button', { name: 'House of Councillors' }).click();
  await shown(page, 'archive-search').click();
  await expect
    .poll(() => meetingsFound(page))
    .toEqual(idsWhere((row) => row.session === 1 && row.house === '参議院' && row.meetingName === '本会議'));

  await shown(page, 'archive-change').click();
  await expect(shown(page, 'archive-session')).toHaveValue('　１');
});

test('lists a joint meeting under Either', async ({ app, page }) => {
  await app.open('/archive');
  await shown(page, 'archive-name').fill('合同審査会');
  await shown(page, 'archive-name').press('Enter');
  await expect.poll(() => meetingsFound(page)).toEqual(idsWhere(({ house }) => house === '両院'));
});

test('the year can be picked with a keyboard', async ({ app, page }) => {
  await app.open('/archive');
  await shown(page, 'archive-year').press('Enter');
  await page.getByRole('radio', { name: '2000' }).press('Enter');
  await expect(shown(page, 'archive-year')).toHaveAccessibleName('Year: 2000');
  await expect(page.getByRole('radiogroup')).toBeHidden();
});
