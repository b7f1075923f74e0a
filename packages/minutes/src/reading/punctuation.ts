import type { Span } from '../text/matching.ts';

const OPENER_OF: Record<string, string> = { '」': '「', '』': '『', '）': '（' };
// （拍手） after a full stop belongs to the sentence that drew it.
const SENTENCE_TAIL = /[。？！]*(?:（[^（）]{1,12}）)*/y;

/** Offsets of the full stops that are not inside a quotation or brackets. One never closed hides none. */
function fullStops(text: string): number[] {
  const stops: number[] = [];
  const open: { mark: string; stopsBefore: number }[] = [];
  for (const { 0: mark, index } of text.matchAll(/[。？！「」『』（）]/g)) {
    if ('。？！'.includes(mark)) stops.push(index);
    else if (!(mark in OPENER_OF)) open.push({ mark, stopsBefore: stops.length });
    else if (open.at(-1)?.mark === OPENER_OF[mark]) stops.length = open.pop()?.stopsBefore ?? 0;
  }
  return stops;
}

/** The sentences of trimmed prose that begins at offset `start`, without the spaces between them. */
export function sentenceSpans({ text, start }: { text: string; start: number }): Span[] {
  const spans: Span[] = [];
  let position = 0;
  for (const stop of [...fullStops(text), text.length]) {
    if (stop < position) continue;
    SENTENCE_TAIL.lastIndex = stop;
    const end = stop + (SENTENCE_TAIL.exec(text)?.[0].length ?? 0);
    const { length } = text.slice(position, end).trimStart();
    if (length > 0) spans.push({ start: start + end - length, end: start + end });
    position = end;
  }
  return spans;
}
