import { unreadOf } from '@parliament/minutes/following';
import { launch } from '../support/launch';
import { createPhoneDisk } from '../support/phone-disk';
import saved from './saved-v1.json';

// The file is what the first release stored. It never changes; a new format gets a migration.
it('opens a state saved by version 1, whole', async () => {
  const rows = new Map(Object.entries(saved).map(([key, value]) => [key, JSON.stringify(value)]));
  const app = await launch(createPhoneDisk({ rows }), { isOnline: false });

  expect(app.useStartup.getState().status).toBe('ready');
  expect(app.savedFollows.store.getState()).toMatchObject(saved['library/follows'].data);
  expect(app.savedReadState.store.getState()).toMatchObject(saved['library/read-state'].data);
  expect(app.savedReadings.store.getState()).toMatchObject(saved['library/readings'].data);
  expect(app.savedDevice.store.getState()).toMatchObject(saved['library/device'].data);
  const { read, follows } = app.feed.store.getState();
  expect([...unreadOf(read, follows).values()]).toMatchObject([
    { speechId: '121700000X00120250512_002', isLate: true },
  ]);
});
