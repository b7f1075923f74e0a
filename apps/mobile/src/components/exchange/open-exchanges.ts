import { create } from 'zustand';
import { cache } from '@/services/cache';

export interface OpenExchange {
  /** How many remarks the reader has added before and after. */
  earlier: number;
  later: number;
  /** Keys of the folds that the reader has opened. */
  unfolded: readonly string[];
}

/** By the card's `speechId`: a list reuses its cells, so a card cannot keep this itself. */
export const useOpenExchanges = create<Partial<Record<string, OpenExchange>>>(() => ({}));

cache.onClear(() => useOpenExchanges.setState({}, true));

export function toggleExchange(speechId: string): void {
  useOpenExchanges.setState((all) => ({
    [speechId]: all[speechId] ? undefined : { earlier: 0, later: 0, unfolded: [] },
  }));
}

export function changeExchange(speechId: string, change: Partial<OpenExchange>): void {
  useOpenExchanges.setState((all) => ({ [speechId]: all[speechId] && { ...all[speechId], ...change } }));
}
