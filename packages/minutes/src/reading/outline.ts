import type { Remark } from '../records/remark.ts';
import { decisionsOf, type Decision } from './decisions.ts';
import { parseFrontMatter, type FrontMatter } from './front-matter.ts';
import { turnsOf, type Turn } from './turns.ts';

export interface Outline extends FrontMatter {
  turns: Turn[];
  decisions: Decision[];
}

/** The outline of whatever is loaded of one meeting, given in the order spoken. Pages may be missing. */
export function outlineOf(remarks: readonly Remark[]): Outline {
  const [first] = remarks;
  return {
    ...(first?.speechOrder === 0 ? parseFrontMatter(first) : { agenda: [], attendance: [] }),
    turns: turnsOf(remarks),
    decisions: decisionsOf(remarks),
  };
}
