import { create } from 'zustand';
import type { LoadOutcome } from '@/services/saved-value';
import { startAlerts } from './alerts';
import { savedDevice } from './device';
import { savedReadState, startFeed } from './feed';
import { savedFollows } from './follows';
import { savedReadings } from './readings';
import { startSummaries } from './summaries';

const SAVED = [savedFollows, savedReadState, savedDevice, savedReadings];
const SERVICES = [startFeed, startAlerts, startSummaries];

export const useStartup = create<{ status: 'idle' | 'loading' | LoadOutcome }>(() => ({ status: 'idle' }));

/** Nothing is written, fetched or synced until all of the reader's data has loaded. */
export async function startApp(): Promise<void> {
  useStartup.setState({ status: 'loading' });
  const outcomes = await Promise.all(SAVED.map((saved) => saved.load()));
  const status = (['newer', 'unreadable'] as const).find((outcome) => outcomes.includes(outcome)) ?? 'ready';
  if (status === 'ready') await Promise.all(SERVICES.map((start) => start()));
  useStartup.setState({ status });
}

export async function setAsideUnreadable(): Promise<void> {
  for (const saved of SAVED) {
    if ((await saved.load()) === 'unreadable') await saved.setAside().catch(() => {});
  }
  await startApp();
}
