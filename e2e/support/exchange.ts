import { expect, shown } from './fixtures.ts';

export const scrollBy = (page, distance) =>
  shown(page, 'remark-list').evaluate((list, top) => {
    const scroller = [list, ...list.querySelectorAll('div')].find((each) =>
      /auto|scroll/.test(getComputedStyle(each).overflowY),
    );
    scroller.scrollTop += top;
  }, distance);

/** Scrolls down to a card and opens or closes its exchange. */
export async function toggleExchange(page, speechId) {
  const button = shown(page, `exchange-toggle-${speechId}`);
  await expect(async () => {
    if ((await button.count()) === 0) await scrollBy(page, 600);
    await button.click({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 40_000 });
}
