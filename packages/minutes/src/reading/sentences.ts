import type { Remark } from '../records/remark.ts';
import { blocksOf, passageOf, type Block, type Passage } from './blocks.ts';
import { sentenceSpans } from './punctuation.ts';

export interface Sentence extends Passage {
  /** Index of its block. */
  block: number;
}

/** What can be chosen for citing. A direction, a time or a listed line counts as one; rules are left out. */
export function splitSentences(remark: Remark, blocks: readonly Block[] = blocksOf(remark)): Sentence[] {
  return blocks.flatMap((block, index) => {
    if (block.kind === 'rule') return [];
    const spans = block.kind === 'paragraph' ? sentenceSpans(block) : [block];
    return spans.map((span) => ({ ...passageOf(remark.text, span), block: index }));
  });
}
