import type { FlashListRef } from '@shopify/flash-list';
import type { Text, View } from 'react-native';

export interface Box {
  top: number;
  height: number;
}

/** Whether the scroll view makes up for rows above the reader that change height. */
export const KEEPS_ITS_PLACE: boolean = true;

export const offsetOf = <Item>(list: FlashListRef<Item>): number => list.getAbsoluteLastScrollOffset();

export function moveTo<Item>(list: FlashListRef<Item>, offset: number): void {
  list.scrollToOffset({ offset, animated: false });
}

export function boxWithin(part: Text | View, frame: Text | View): Box {
  let box = { top: 0, height: 0 };
  // The new architecture answers before this returns.
  part.measureLayout(frame, (_left, top, _width, height) => (box = { top, height }));
  return box;
}
