import type { Remark } from '@parliament/minutes';
import { holdAbove, type Row } from '@parliament/minutes/following';
import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

const AT_TOP = 8;

export interface SteadyList {
  remarks: readonly Remark[];
  /** Remarks that belong above the reader and are waiting for them to come back up. */
  held: number;
  listProps: Pick<FlashListProps<Row>, 'onScroll' | 'onViewableItemsChanged'>;
}

/** Keeps a list that is being refreshed from moving under a reader who has scrolled into it. */
export function useSteadyList(latest: readonly Remark[], followCount: number): SteadyList {
  // Not React state: scrolling must not render the list.
  const [view] = useState(() => createStore<{ isAtTop: boolean; last?: Remark }>(() => ({ isAtTop: true })));
  const whole = { latest, followCount, remarks: latest, held: 0, isWhole: true };
  const [shown, setShown] = useState(whole);

  if (!shallow(shown.latest, latest)) {
    const { isAtTop, last } = view.getState();
    // The remarks of a follow that was removed go at once.
    const isFree = isAtTop || !last || followCount < shown.followCount;
    setShown(isFree ? whole : { ...whole, ...holdAbove(shown.remarks, latest, last), isWhole: false });
  }

  return {
    remarks: shown.remarks,
    held: shown.held,
    listProps: {
      onScroll({ nativeEvent }) {
        const isAtTop = nativeEvent.contentOffset.y < AT_TOP;
        view.setState({ isAtTop });
        if (isAtTop)
          setShown((now) => (now.isWhole ? now : { ...now, remarks: now.latest, held: 0, isWhole: true }));
      },
      onViewableItemsChanged({ viewableItems }) {
        const last = viewableItems.at(-1)?.item?.remark;
        if (last) view.setState({ last });
      },
    },
  };
}
