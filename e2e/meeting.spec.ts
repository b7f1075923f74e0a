import AxeBuilder from '@axe-core/playwright';
import { isChair, splitLabel } from '@parliament/minutes';
import { outlineOf } from '@parliament/minutes/reading';
import { sampleRemarks } from '@parliament/minutes/sample';
import { expect, shown, test } from './support/fixtures.ts';
import { cardsOnScreen } from './support/lists.ts';
import {
  expectLanded,
  remarkAt,
  scrollMeetingBy,
  topParagraph,
  untilFonts,
  untilWhole,
} from './support/meeting.ts';

const MEETING = 'SAMPLE000000000000001';
const remarks = sampleRemarks().filter(({ issueId }) => issueId === MEETING);
const savedPlace = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('sample/readings'))?.data.readings[0].place);

async function tapFirstCard(page) {
  await expect.poll(() => cardsOnScreen(page)).not.toEqual([]);
  const [id] = await cardsOnScreen(page);
  await shown(page, `card-${id}`).click();
  return sampleRemarks().find(({ speechId }) => speechId === id);
}

test('a card opens its meeting with that bubble in view and marked', async ({ app, page }) => {
  await app.open('/timeline', { speakers: ['朝霧奈緒'] });
  const { issueId, speechOrder, text } = await tapFirstCard(page);
  await expectLanded(page, issueId, speechOrder);
  await expect(remarkAt(page, issueId, speechOrder)).toContainText(splitLabel(text).body.slice(0, 10));

  await remarkAt(page, issueId, speechOrder).getByTestId('speaker-name').click();
  await expect(page).toHaveURL(/\/speaker\//);
  await page.goBack();
  await expectLanded(page, issueId, speechOrder);
});

test('a keyword card lands on its hit at the end of a long speech', async ({ app, page }) => {
  await app.open('/timeline', { keywords: ['線状降水帯'] });
  await tapFirstCard(page);
  await untilWhole(page);
  await untilFonts(page);
  await expect(shown(page, 'meeting-list').getByTestId('hit')).toBeInViewport({ ratio: 1 });
});

test('finds, steps and filters by speaker, with a way back', async ({ app, page }) => {
  const count = (some) => some.slice(1).flatMap(({ text }) => text.match(/消費税/g) ?? []).length;
  await app.open(`/meeting/${MEETING}`, { keywords: ['消費税'] });
  await untilWhole(page);
  await shown(page, 'find-open').click();
  await shown(page, 'find-input').fill('消費税');
  await expect(shown(page, 'find-count')).toHaveText(`1 of ${count(remarks)}`);
  await shown(page, 'find-previous').click();
  await expect(shown(page, 'find-count')).toHaveText(`${count(remarks)} of ${count(remarks)}`);
  await expect(page.locator('[data-testid="hit"][aria-current]')).toBeInViewport();

  await shown(page, 'find-input').fill('C++');
  await expect(shown(page, 'find-count')).toHaveText('No matches');
  await shown(page, 'find-keyword-消費税').click();
  const { speaker } = remarks.findLast(({ text }) => text.includes('消費税'));
  await shown(page, 'find-speaker').click();
  await shown(page, 'speaker-picker').getByRole('button', { name: speaker }).click();
  const own = remarks.filter((remark) => remark.speechOrder === 0 || remark.speaker === speaker);
  await expect(shown(page, 'find-count')).toHaveText(`1 of ${count(own)}`);

  await shown(page, 'find-close').click();
  await shown(page, 'way-back').click();
  await expect(shown(page, 'meeting-opening')).toBeInViewport();
});

test('the outline jumps to a turn and to a decision', async ({ app, page }) => {
  const { turns, decisions } = outlineOf(remarks);
  const turn = turns.findLast(({ kind }) => kind === 'questions');
  await app.open(`/meeting/${MEETING}`);
  await untilWhole(page);
  await shown(page, 'outline-open').click();
  await shown(page, `turn-${turn.firstOrder}`).click();
  await expectLanded(page, MEETING, turn.firstOrder);
  await expect(shown(page, 'current-turn')).toHaveText(`Questions by ${turn.speaker}`);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await shown(page, 'outline-open').click();
  await shown(page, 'outline-decisions').click();
  await shown(page, `decision-${decisions.at(-1).speechOrder}`)
    .last()
    .click();
  await expectLanded(page, MEETING, decisions.at(-1).speechOrder);
});

test('a long press copies, shares and follows, and the sample credits no library', async ({
  app,
  page,
  context,
}) => {
  const remark = remarks.find((each) => each.speechOrder > 5 && !isChair(each) && /。.+。/.test(each.text));
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(`/meeting/${MEETING}/${remark.speechOrder}`);
  await untilWhole(page);
  const bubble = remarkAt(page, MEETING, remark.speechOrder);
  await bubble.click({ delay: 800, position: { x: 60, y: 80 } });
  await expect(shown(page, 'copy')).toBeVisible();
  await expect(shown(page, 'official-page')).toHaveCount(0);
  await shown(page, 'copy').click();
  await expect.poll(clipboard).toContain(remark.speaker);
  expect(await clipboard()).toMatch(/予算委員会[^]*sample minutes/);
  expect(await clipboard()).not.toMatch(/ndl\.go\.jp|National Diet Library/);

  await bubble.getByTestId('remark-actions').click();
  await shown(page, 'choose-sentences').click();
  await page.getByRole('checkbox').first().click();
  await shown(page, 'share').click();
  await expect(shown(page, 'toast')).toContainText('Sharing is not available');
  expect(await clipboard()).toContain(`“${splitLabel(remark.text).body.split('。')[0]}。”`);

  await bubble.getByTestId('remark-actions').click();
  await shown(page, 'follow-toggle').click();
  await expect(shown(page, 'toast')).toHaveText(`Following ${remark.speaker}`);
});

test('a visit from a card leaves the saved place, which Continue reading resumes', async ({ app, page }) => {
  await app.open(`/meeting/${MEETING}`, { speakers: ['朝霧奈緒'] });
  await untilWhole(page);
  await untilFonts(page);
  await scrollMeetingBy(page, 900);
  await expect.poll(() => savedPlace(page)).toBeTruthy();
  const [place, top] = [await savedPlace(page), await topParagraph(page)];

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  expect((await tapFirstCard(page)).issueId).toBe(MEETING);
  await expect(shown(page, 'way-back')).toHaveText(/Resume where you left off/);
  await scrollMeetingBy(page, -200);
  await page.waitForTimeout(500);
  expect(await savedPlace(page)).toEqual(place);

  await app.open('/reading');
  await expect(shown(page, `reading-${MEETING}`)).toContainText('All available offline');
  await shown(page, `reading-${MEETING}`).click();
  await expect.poll(() => topParagraph(page)).toEqual(top);
});

test('says so when there is no such meeting or remark', async ({ app, page }) => {
  await app.open('/meeting/999999999X99999999999/250');
  await expect(page.getByText('This meeting was not found')).toBeVisible();
  await app.open(`/meeting/${MEETING}/5000`);
  await expect(shown(page, 'no-such-remark')).toContainText('no remark 5000');
  await expect(remarkAt(page, MEETING, remarks.length - 1)).toBeInViewport();
});
