import type { Direction, Remark } from '@parliament/minutes';
import type { Narrowing } from '@parliament/minutes/themes';
import omit from 'lodash/omit.js';
import { useState, type ReactElement } from 'react';
import ChipRow from '@/components/ChipRow';
import { t } from '@/i18n/i18n';
import { narrowingLabels } from '../labels';
import NarrowingSheet from './NarrowingSheet';

interface Props {
  narrowing: Narrowing;
  onNarrow: (narrowing: Narrowing) => void;
  known: readonly Remark[];
  /** Left out where the order does not matter. */
  order?: { direction: Direction; onChange: (direction: Direction) => void };
}

/** The conditions in force, each a chip that removes it. */
export default function NarrowingBar({ narrowing, onNarrow, known, order }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const open = {
    id: 'narrow',
    label: t('keywords:narrow'),
    icon: 'options-outline' as const,
    onPress: () => setIsOpen(true),
  };
  const conditions = narrowingLabels(narrowing).map(({ field, label }) => ({
    id: field,
    testID: `narrowed-${field}`,
    label,
    icon: 'close' as const,
    isSelected: true,
    onPress: () => onNarrow(omit(narrowing, field)),
  }));
  const sort = order && {
    id: 'order',
    label: t(`keywords:${order.direction}`),
    icon: 'swap-vertical' as const,
    onPress: () => order.onChange(order.direction === 'newest' ? 'oldest' : 'newest'),
  };
  return (
    <>
      <ChipRow isInset chips={[open, ...conditions, ...(sort ? [sort] : [])]} />
      {isOpen && (
        <NarrowingSheet
          narrowing={narrowing}
          known={known}
          onClose={() => setIsOpen(false)}
          onApply={(applied) => {
            setIsOpen(false);
            onNarrow(applied);
          }}
        />
      )}
    </>
  );
}
