import type { DeviceBody, WatchedFollow } from '@parliament/minutes/backend';
import isEqual from 'lodash/isEqual.js';
import PQueue from 'p-queue';
import { Platform } from 'react-native';
import { language } from '@/i18n/i18n';
import { backend, BackendError } from '@/services/backend';
import { changeDevice, savedDevice } from './device';
import { savedFollows, type Follows } from './follows';

/** All that the server may know of the follows. */
export function watchedOf({ speakers, keywords, notificationsOn }: Follows): WatchedFollow[] {
  if (!notificationsOn) return [];
  return [...speakers, ...keywords]
    .filter(({ notify }) => notify)
    .map((follow) =>
      'name' in follow
        ? { id: follow.id, kind: 'speaker', term: follow.name }
        : { id: follow.id, kind: 'keyword', term: follow.term, otherWordings: follow.otherWordings },
    );
}

export const watchedNow = (): WatchedFollow[] => watchedOf(savedFollows.store.getState());

const turns = new PQueue({ concurrency: 1 });
let registered: DeviceBody | null = null;

function describeDevice(): DeviceBody {
  const { pushToken, permission } = savedDevice.store.getState();
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  // No gateway can reach a browser, and an alert posted to one would never be collected.
  const isPushable = platform !== 'web' && watchedNow().length > 0;
  return { pushToken: isPushable ? pushToken : null, permission, platform, language };
}

/** Another revision than the last one sent means that the server lost something, or holds something else. */
async function noteRevision(held: number): Promise<void> {
  const { revision } = savedDevice.store.getState();
  if (held !== revision) await changeDevice({ revision: Math.max(held, revision), confirmed: null });
}

async function register(): Promise<void> {
  const device = describeDevice();
  registered = null;
  await noteRevision((await backend.putDevice(device)).revision);
  registered = device;
}

/** The one follow whose removal turns `before` into `after`, if that is the whole change. */
function onlyRemoval(before: WatchedFollow[] | null, after: WatchedFollow[]): WatchedFollow | undefined {
  const removed = before?.find(({ id }) => !after.some((follow) => follow.id === id));
  const rest = before?.filter((follow) => follow !== removed);
  return isEqual(rest, after) ? removed : undefined;
}

async function sendFollows(): Promise<void> {
  const follows = savedFollows.store.getState();
  const device = savedDevice.store.getState();
  const watched = watchedOf(follows);
  const removed = onlyRemoval(device.confirmed, watched);
  // No revision is used twice, so a request that arrives late can never undo a later one.
  const revision = Math.max(follows.revision, device.revision + 1);
  if (!(await changeDevice({ revision, confirmed: null }))) throw new Error('The revision was not saved.');
  const answer = await (removed
    ? backend.deleteFollow(removed.id, revision)
    : backend.putFollows({ revision, follows: watched }));
  if (answer.revision === revision) await changeDevice({ confirmed: watched });
  else await noteRevision(answer.revision);
}

const isConfirmed = (): boolean => isEqual(savedDevice.store.getState().confirmed, watchedNow());

// One for the change, and one each for a server that is ahead and a change made meanwhile.
const MOST_SENDS = 3;

async function reconcile(): Promise<void> {
  // A reader who has no notifications on is not heard from at all.
  if (isConfirmed() && watchedNow().length === 0) return;
  if (!isEqual(registered, describeDevice())) await register();
  for (let sends = 0; !isConfirmed(); sends++) {
    if (sends === MOST_SENDS) throw new Error('The server did not take the follows.');
    await sendFollows();
  }
}

/**
 * One attempt to make the server's follows equal the device's, and then `next`. What waits to be sent is
 * the difference between two saved values, so it survives a restart and is always the latest.
 */
export function syncFollows(next?: () => Promise<void>): Promise<void> {
  const attempt = (): Promise<void> => reconcile().then(next);
  return turns.add(() =>
    attempt().catch(async (error: unknown) => {
      if (!(error instanceof BackendError && error.code === 'unknown-install')) throw error;
      await register();
      await attempt();
    }),
  );
}

/** Makes the next sync ask the server what it holds. */
export function doubtServer(): void {
  registered = null;
}

/** The server answers only installs that it knows. */
export const registerDevice = (): Promise<void> => turns.add(register);
