import sumBy from 'lodash/sumBy.js';
import { blockIndexAt, type Block } from './blocks.ts';
import type { Fold } from './typeset.ts';

/** A fold of what comes before (`lead`) or after (`rest`) the part of a long remark that is shown first. */
export interface Abridgement extends Omit<Fold, 'kind'> {
  kind: 'lead' | 'rest';
}

const SHOWN_LENGTH = 200;
const SHORTEST_HIDDEN = 100;

/** Folds a long remark down to the whole blocks around an offset into its text. */
export function abridge(blocks: readonly Block[], offset: number): Abridgement[] {
  const lengthOf = (from: number, to: number): number => sumBy(blocks.slice(from, to), 'text.length');
  let first = blockIndexAt(blocks, offset);
  let end = first + 1;
  while (end < blocks.length && lengthOf(first, end) < SHOWN_LENGTH) end++;
  while (first > 0 && lengthOf(first, end) < SHOWN_LENGTH) first--;
  const folds: Abridgement[] = [
    { kind: 'lead', from: 0, to: first, length: lengthOf(0, first) },
    { kind: 'rest', from: end, to: blocks.length, length: lengthOf(end, blocks.length) },
  ];
  return folds.filter(({ length }) => length >= SHORTEST_HIDDEN);
}
