import { strict as assert } from 'node:assert';
import { createMatcher, splitLabel } from '../../src/index.ts';
import { hitsInRemark, piecesOf, splitSentences, typeset } from '../../src/reading/index.ts';
import { withoutSpace } from './cast.ts';

const findHits = createMatcher(['の', '拍手', '。']);
const joined = (passages) => passages.map(({ text }) => text).join('');

/** Blocks, their pieces and their sentences each hold the whole remark but for its label and layout. */
export function expectEveryCharacter(remark) {
  const { blocks, folds } = typeset(remark);
  const body = remark.speechOrder === 0 ? remark.text : splitLabel(remark.text).body;
  const hits = hitsInRemark(remark, findHits);
  const sentences = splitSentences(remark);
  const same = (actual, expected) => assert.equal(actual, expected, remark.speechId);

  same(withoutSpace(joined(blocks)), withoutSpace(body));
  same(withoutSpace(joined(sentences)), withoutSpace(joined(blocks.filter(({ kind }) => kind !== 'rule'))));
  for (const { text, start, end } of [...blocks, ...sentences]) {
    same(text, remark.text.slice(start, end));
    assert.notEqual(text, '');
  }
  for (const block of blocks) same(joined(piecesOf(block, hits)), block.text);
  folds.forEach(({ from, to }, index) => {
    assert.ok(from >= (folds[index - 1]?.to ?? 1) && from < to && to <= blocks.length, remark.speechId);
  });
}
