import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { splitLabel } from '../records/label.ts';
import { isFrontMatter, type Remark } from '../records/remark.ts';
import type { Span } from '../text/matching.ts';
import { sentenceSpans } from './punctuation.ts';

/** A stretch of a remark: `text` is always `remark.text.slice(start, end)`. */
export interface Passage extends Span {
  text: string;
}

export type BlockKind =
  | 'paragraph'
  /** A line of a list, a tally, an agenda or a heading, as against running prose. */
  | 'listing'
  /** 〔賛成者起立〕 */
  | 'direction'
  /** 午後零時四分散会 */
  | 'time'
  /** Dashes or dots that stand for a drawn line. */
  | 'rule';

export interface Block extends Passage {
  kind: BlockKind;
  /** The stenographer's notes inside a paragraph, such as （拍手）. Offsets into `remark.text`. */
  notes: Span[];
}

const NUMBER = '[〇零一二三四五六七八九十]{1,3}';
// Copies that lost their line breaks also have ASCII rules, so these are found by what surrounds them.
const RULE = '(?:[―─━—]{3,}(?:[◇・][―─━—]+)?|-{3,}(?:・-+)?|(?<!\\S)(?:…{5,}|\\.{3,}))(?=\\s|$)';
const DIRECTION = '〔[^〔〕]{1,200}〕';
const TIME = `(?:午[前後]${NUMBER}時(?:${NUMBER}分)?|正午)(?:開議|[開散閉延][会會]|休憩|再開)(?=\\s|$|出席)`;
const SET_APART = new RegExp(`(?<![^\\s。）〕])(?:(${RULE})|(${DIRECTION})|${TIME})`, 'g');
const NOTE =
  /（(?:拍手|笑声|笑聲|資料(?:提示|映写)|[^（）]{0,120}(?:（[^（）]{1,4}）[^（）]{0,120})?(?:と呼ぶ|者あり|者多し|を示す)(?:、拍手)?)）|〔[^〔〕]{1,200}〕/g;

const LONGEST_PARAGRAPH = 600;
const BROKEN_PARAGRAPH = 240;

export function passageOf(source: string, { start, end }: Span): Passage {
  return { start, end, text: source.slice(start, end) };
}

function trimmed(source: string, span: Span): Passage {
  const { text } = passageOf(source, span);
  const start = span.end - text.trimStart().length;
  return passageOf(source, { start, end: start + text.trim().length });
}

/** A wall of text is broken between sentences, so that a hit or a reading position is never far inside. */
function breakUp(source: string, prose: Passage): Passage[] {
  if (prose.text.length <= LONGEST_PARAGRAPH) return [prose];
  const parts: Passage[] = [];
  let { start } = prose;
  for (const { end } of sentenceSpans(prose)) {
    const isFull = end - start >= BROKEN_PARAGRAPH && prose.end - end >= BROKEN_PARAGRAPH / 2;
    if (!isFull && end < prose.end) continue;
    parts.push(trimmed(source, { start, end }));
    start = end;
  }
  return parts;
}

function notesIn({ text, start }: Passage): Span[] {
  return Array.from(text.matchAll(NOTE), (note) => ({
    start: start + note.index,
    end: start + note.index + note[0].length,
  }));
}

/** The remark in reading order. Only its label and the white space between blocks are left out. */
export function blocksOf(remark: Remark): Block[] {
  const source = remark.text;
  const blocks: Block[] = [];
  let isDocument = isFrontMatter(remark);
  const bodyStart = isDocument ? 0 : source.length - splitLabel(source).body.length;

  const addText = (span: Span): void => {
    const passage = trimmed(source, span);
    if (passage.text === '') return;
    const isIndented = passage.start - span.start > 1;
    if ((isDocument || isIndented) && !/。|……$/.test(passage.text)) {
      blocks.push({ ...passage, kind: 'listing', notes: [] });
      return;
    }
    for (const part of breakUp(source, passage)) {
      blocks.push({ ...part, kind: 'paragraph', notes: notesIn(part) });
    }
  };

  for (const line of source.slice(bodyStart).matchAll(/[^\r\n]+/g)) {
    const lineStart = bodyStart + line.index;
    let position = lineStart;
    for (const match of line[0].matchAll(SET_APART)) {
      const start = lineStart + match.index;
      addText({ start: position, end: start });
      position = start + match[0].length;
      const kind = match[1] ? 'rule' : match[2] ? 'direction' : 'time';
      blocks.push({ kind, start, end: position, text: match[0], notes: [] });
      isDocument ||= kind === 'rule';
    }
    addText({ start: position, end: lineStart + line[0].length });
  }
  return blocks;
}

/** The index of the block that holds an offset into `remark.text`, or of the nearest one before it. */
export function blockIndexAt(blocks: readonly Span[], offset: number): number {
  return Math.max(0, sortedLastIndexBy<Pick<Span, 'start'>>(blocks, { start: offset }, 'start') - 1);
}

export interface BlockPiece extends Passage {
  isNote: boolean;
  /** The hit that this piece is part of. */
  hit: Span | null;
}

/** A block cut wherever a note or a hit starts or ends. `hits` are in order, as offsets into `remark.text`. */
export function piecesOf(block: Block, hits: readonly Span[]): BlockPiece[] {
  const pieces: BlockPiece[] = [];
  let [hitIndex, noteIndex] = [blockIndexAt(hits, block.start), 0];
  for (let start = block.start; start < block.end;) {
    while ((hits[hitIndex]?.end ?? Infinity) <= start) hitIndex++;
    while ((block.notes[noteIndex]?.end ?? Infinity) <= start) noteIndex++;
    const [hit, note] = [hits[hitIndex], block.notes[noteIndex]];
    const edges = [hit?.start, hit?.end, note?.start, note?.end].map((edge) => edge ?? Infinity);
    const end = Math.min(block.end, ...edges.filter((edge) => edge > start));
    pieces.push({
      start,
      end,
      text: block.text.slice(start - block.start, end - block.start),
      isNote: note !== undefined && note.start <= start,
      hit: hit && hit.start <= start ? hit : null,
    });
    start = end;
  }
  return pieces;
}
