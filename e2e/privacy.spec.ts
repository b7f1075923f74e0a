import { expect, test } from './support/fixtures.ts';
import { TOURS } from './support/tours.ts';

for (const [subject, tour] of Object.entries(TOURS)) {
  test(`on the sample minutes, ${subject} contacts only the app's own server`, async ({
    app,
    page,
    context,
  }) => {
    const origins = new Set();
    page.on('websocket', (socket) => origins.add(socket.url()));
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await tour({ app, page, context, check: (_state, sign) => expect(sign.first()).toBeVisible() });
    expect([...origins]).toEqual([new URL(app.url).origin]);
  });
}
