import type { FlashListRef } from '@shopify/flash-list';
import type { Box } from './scrolling';

// FlashList's own correction starts from the last scroll event, so two in one frame lose the place.
export const KEEPS_ITS_PLACE: boolean = false;

export const offsetOf = <Item>(list: FlashListRef<Item>): number => list.getScrollableNode().scrollTop;

export function moveTo<Item>(list: FlashListRef<Item>, offset: number): void {
  const scroller: HTMLElement = list.getScrollableNode();
  // When text reflows, the browser's own anchoring would scroll too, and pass for the reader.
  scroller.style.overflowAnchor = 'none';
  const before = scroller.scrollTop;
  scroller.scrollTop = offset;
  // The browser's own event comes a frame later, and that frame would show no rows.
  if (scroller.scrollTop !== before) scroller.dispatchEvent(new Event('scroll'));
}

export function boxWithin(part: Element, frame: Element): Box {
  const { top, height } = part.getBoundingClientRect();
  return { top: top - frame.getBoundingClientRect().top, height };
}
