import { expect, realTest as test, shown } from './support/fixtures.ts';
import { findAndFollow } from './support/search.ts';

test('contacts only the library and its own server, and tells the server no name', async ({
  app,
  page,
  context,
  replay,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await app.open('/speakers', { keywords: ['消費税'] });
  await findAndFollow(page, '植田和男', '植田和男');
  await shown(page, 'tab-archive').click();
  await shown(page, 'archive-search').click();
  await page
    .getByTestId(/^meeting-\d/)
    .first()
    .click();
  await expect(page.getByTestId(/^(bubble|chair)-/).first()).toBeVisible();

  const originOf = (url) => new URL(url).origin;
  const origins = new Set(requests.map((request) => originOf(request.url())));
  expect(origins).toEqual(new Set([originOf(app.url), originOf(replay.url)]));
  const toServer = requests.filter((request) => request.url().startsWith(app.url));
  expect(toServer.map((request) => decodeURI(request.url()) + request.postData()).join()).not.toMatch(
    /植田|消費税/,
  );

  for (const request of requests.filter((each) => each.url().startsWith(replay.url))) {
    const headers = request.headers();
    expect([request.method(), headers.cookie, headers.referer || undefined]).toEqual([
      'GET',
      undefined,
      undefined,
    ]);
  }
});
