import type { Remark, Span } from '@parliament/minutes';
import { typeset, type Fold } from '@parliament/minutes/reading';
import type { ReactElement } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import Disclosure from '@/components/exchange/Disclosure';
import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';
import TextBlock, { type TextLook } from './TextBlock';

interface Props {
  remark: Remark;
  look: TextLook;
  hits: readonly Span[];
  currentHit?: number;
  /** Offsets that must be readable. A fold that holds one, or a hit, is open. */
  revealed: readonly number[];
  onReveal: (offset: number) => void;
  refOfBlock?: (block: Span) => (text: Text | null) => void;
}

/** A remark's whole text, with its documents and long readings behind buttons. */
export default function TypesetText({
  remark,
  look,
  hits,
  currentHit,
  revealed,
  onReveal,
  refOfBlock,
}: Props): ReactElement {
  const { blocks, folds } = typeset(remark);
  const offsets = [...revealed, ...hits.map(({ start }) => start)];
  const isOpen = ({ from, to }: Fold): boolean =>
    offsets.some((offset) => (blocks[from]?.start ?? 0) <= offset && offset < (blocks[to - 1]?.end ?? 0));
  const closed = folds.filter((fold) => !isOpen(fold));

  return (
    <View style={styles.text}>
      {blocks.map((block, index) => {
        const fold = closed.find(({ from, to }) => from <= index && index < to);
        if (!fold) {
          const textRef = refOfBlock?.(block);
          return <TextBlock key={index} {...{ block, hits, look, currentHit, textRef }} />;
        }
        return (
          index === fold.from && (
            <Disclosure
              key={index}
              testID="unfold"
              aria-expanded={false}
              icon="chevron-down"
              label={t(`exchange:${fold.kind}`, { length: formatCount(fold.length) })}
              onPress={() => onReveal(block.start)}
              style={styles.unfold}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.sm },
  unfold: { justifyContent: 'flex-start', marginVertical: -space.xs },
});
