import { expect, realTest as test, shown } from './support/fixtures.ts';
import { meetingsFound } from './support/search.ts';

test.use({ viewport: { width: 390, height: 3000 } });

test('lists every meeting once, by date descending across pages', async ({ app, page, replay }) => {
  await app.open('/archive');
  await shown(page, 'archive-search').click();
  const listed = replay.meetings.filter(({ speechRecord }) =>
    speechRecord.some((row) => row.speechOrder === 0),
  );
  await expect(page.getByText(`${listed.length} meetings`)).toBeVisible();

  const met = new Set();
  await expect(async () => {
    (await meetingsFound(page)).forEach((id) => met.add(id));
    await shown(page, 'archive-results').evaluate(async (list) => {
      list.scrollTop += 1200;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
    expect(met.size).toBe(listed.length);
  }).toPass({ intervals: [20], timeout: 60_000 });

  const dateOf = new Map(listed.map(({ issueID, date }) => [issueID, date]));
  expect([...met].map((id) => dateOf.get(id))).toEqual([...dateOf.values()].sort().reverse());
  expect(replay.log().count).toBe(Math.ceil((listed.length - 1) / 99));
});
