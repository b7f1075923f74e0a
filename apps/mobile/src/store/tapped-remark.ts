import type { Remark } from '@parliament/minutes';
import { create } from 'zustand';

export interface TappedRemark {
  remark: Remark;
  /** The wordings that its card highlighted. */
  terms: readonly string[];
}

/** Lets the Meeting view show the remark that led to it before any request is answered. */
export const useTappedRemark = create<{ tapped: TappedRemark | null }>(() => ({ tapped: null }));
