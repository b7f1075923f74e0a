import { BACKOFF } from '@parliament/minutes';
import isEqual from 'lodash/isEqual.js';
import pRetry from 'p-retry';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { backend, hasBackend } from '@/services/backend';
import { scheduleBackgroundTask } from '@/services/background-task';
import { pushChannel } from '@/services/push-channel';
import { changeDevice, readPermission, readPushToken, savedDevice } from './device';
import { doubtServer, syncFollows, watchedNow, watchedOf } from './follow-sync';
import { savedFollows } from './follows';
import { isOnline, useNetwork } from './network';

// Half of the time between the server's checks.
const COLLECT_EVERY_MINUTES = 180;

/** `isUnsent`: the server could not be told of a change, which waits for the next opening or connection. */
export const useAlerts = create<{ isUnsent: boolean }>(() => ({ isUnsent: false }));

const canNotify = (): boolean =>
  watchedNow().length > 0 && savedDevice.store.getState().permission === 'granted';

async function collect(): Promise<void> {
  // What cannot be shown is left with the server, where it adds up.
  if (!canNotify()) return;
  const { lastAlertId } = savedDevice.store.getState();
  const alerts = (await backend.collectAlerts(lastAlertId)).alerts.filter(({ id }) => id > lastAlertId);
  const last = alerts.at(-1);
  // Saved before they are shown: a kill in between can lose an alert, but never repeat one.
  if (!last || !(await changeDevice({ lastAlertId: last.id }))) return;
  const watched = new Set(watchedNow().map(({ id }) => id));
  const wanted = alerts.filter(({ followId }) => (followId ? watched.has(followId) : watched.size > 0));
  if (wanted.length > 0) await pushChannel.show(wanted);
}

let latestContact = 0;
// A contact that takes over from a check-in collects in its place.
let checkIns = 0;
let collectedFor = 0;

/** Syncs, with retries. A newer call takes over from one that is waiting to retry. */
async function contactServer(): Promise<void> {
  const contact = ++latestContact;
  async function attempt(): Promise<void> {
    if (contact !== latestContact || !isOnline()) return;
    await syncFollows(async () => {
      const asked = checkIns;
      if (asked > collectedFor) await collect();
      collectedFor = asked;
    });
  }
  await pRetry(attempt, BACKOFF).catch(() => {});
  if (contact !== latestContact) return;
  useAlerts.setState({ isUnsent: !isEqual(savedDevice.store.getState().confirmed, watchedNow()) });
}

/** Reads the permission again, makes sure of what the server holds, and shows its alerts. */
export async function checkIn(): Promise<void> {
  await readPermission();
  if (canNotify()) void readPushToken();
  doubtServer();
  checkIns++;
  await contactServer();
}

/** The system may have started the app for this alone, and allows it little time: it tries once. */
export async function collectInBackground(): Promise<void> {
  const outcomes = await Promise.all([savedFollows.load(), savedDevice.load()]);
  if (!hasBackend || outcomes.some((outcome) => outcome !== 'ready')) return;
  await readPermission();
  doubtServer();
  await syncFollows(collect);
}

function scheduleCollecting(): void {
  // Where the system refuses the task, alerts are still collected on opening.
  scheduleBackgroundTask(watchedNow().length > 0 ? COLLECT_EVERY_MINUTES : null).catch(() => {});
}

/** Call it after the reader's data has loaded. Nothing here holds up the first screen. */
export function startAlerts(): void {
  if (!hasBackend) return;
  savedFollows.store.subscribe((follows, before) => {
    if (isEqual(watchedOf(follows), watchedOf(before))) return;
    if (canNotify()) void readPushToken();
    scheduleCollecting();
    void contactServer();
  });
  savedDevice.store.subscribe(({ pushToken }, before) => {
    if (pushToken && pushToken !== before.pushToken) void contactServer();
  });
  useNetwork.subscribe((network, before) => {
    if (network.isOnline && !before.isOnline) void checkIn();
  });
  AppState.addEventListener('change', (state) => state === 'active' && void checkIn());
  scheduleCollecting();
  void checkIn();
}
