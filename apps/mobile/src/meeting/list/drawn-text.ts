import type { Span } from '@parliament/minutes';
import clamp from 'lodash/clamp.js';
import sortBy from 'lodash/sortBy.js';
import type { Text, View } from 'react-native';
import { boxWithin, type Box } from './scrolling';

type Drawn = Text | View;

/** Converts between offsets into a remark's text and heights within its row, for the rows that are drawn. */
export interface DrawnText {
  refOfRow(speechOrder: number): (row: Drawn | null) => void;
  refOfBlock(speechOrder: number, block: Span): (text: Drawn | null) => void;
  has(speechOrder: number): boolean;
  /** 0 for what comes before the first block, and for a row that is not drawn. */
  heightAt(speechOrder: number, offset: number): number;
  /** Null below the last block. */
  offsetAt(speechOrder: number, height: number): number | null;
}

// Japanese characters are all of one width, so the share of a block's text is the share of its height.
export function createDrawnText(): DrawnText {
  const rows = new Map<number, Drawn>();
  const blocks = new Map<string, Span & { speechOrder: number; text: Drawn }>();

  function boxesOf(speechOrder: number): (Span & Box)[] {
    const row = rows.get(speechOrder);
    if (!row) return [];
    const own = [...blocks.values()].filter((block) => block.speechOrder === speechOrder);
    return sortBy(own, 'start').map(({ start, end, text }) => ({ start, end, ...boxWithin(text, row) }));
  }

  return {
    refOfRow: (speechOrder) => (row) => void (row ? rows.set(speechOrder, row) : rows.delete(speechOrder)),
    refOfBlock:
      (speechOrder, { start, end }) =>
      (text) => {
        const key = `${speechOrder}/${start}`;
        if (text) blocks.set(key, { speechOrder, start, end, text });
        else blocks.delete(key);
      },
    has: (speechOrder) => rows.has(speechOrder),
    heightAt(speechOrder, offset) {
      const box = offset > 0 && boxesOf(speechOrder).findLast(({ start }) => start <= offset);
      return box ? box.top + box.height * Math.min(1, (offset - box.start) / (box.end - box.start)) : 0;
    },
    offsetAt(speechOrder, y) {
      const boxes = boxesOf(speechOrder);
      if (y < (boxes[0]?.top ?? Infinity)) return 0;
      const box = boxes.find(({ top, height }) => top + height > y);
      if (!box) return null;
      return box.start + Math.floor(clamp((y - box.top) / box.height, 0, 1) * (box.end - box.start));
    },
  };
}
