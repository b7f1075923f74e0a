import type { Matcher, Remark } from '@parliament/minutes';
import { abridge, blockIndexAt, hitsInRemark, typeset } from '@parliament/minutes/reading';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';
import Disclosure from './Disclosure';
import TextBlock from '@/components/typeset/TextBlock';

export interface Folding {
  unfolded: readonly string[];
  onUnfold: (key: string) => void;
}

interface Props extends Folding {
  remark: Remark;
  findHits: Matcher;
  /** A question is put at its end, so that is the part to show when there is no hit. */
  opensAtEnd: boolean;
}

/** A remark's whole text, with all but the part that matters behind buttons. */
export default function FoldedText({
  remark,
  findHits,
  opensAtEnd,
  unfolded,
  onUnfold,
}: Props): ReactElement {
  const { blocks, folds } = typeset(remark);
  const hits = hitsInRemark(remark, findHits);
  const hit = opensAtEnd ? hits.at(-1) : hits[0];
  const hitBlock = hit ? blockIndexAt(blocks, hit.start) : -1;
  const closed = [
    ...abridge(blocks, hit?.start ?? (opensAtEnd ? remark.text.length : 0)),
    ...folds.filter(({ from, to }) => hitBlock < from || hitBlock >= to),
  ]
    .map((fold) => ({ ...fold, key: `${remark.speechId}/${fold.kind}/${fold.from}` }))
    .filter(({ key }) => !unfolded.includes(key));

  return (
    <View style={styles.text}>
      {blocks.map((block, index) => {
        const foldAt = (at: number): (typeof closed)[number] | undefined =>
          closed.find(({ from, to }) => from <= at && at < to);
        const fold = foldAt(index);
        if (!fold) return <TextBlock key={block.start} block={block} hits={hits} />;
        if (fold === foldAt(index - 1)) return null;
        return (
          <Disclosure
            key={block.start}
            testID="exchange-unfold"
            icon={fold.kind === 'lead' ? 'chevron-up' : 'chevron-down'}
            label={t(`exchange:${fold.kind}`, { length: formatCount(fold.length) })}
            onPress={() => onUnfold(fold.key)}
            style={styles.unfold}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.sm },
  unfold: { justifyContent: 'flex-start', marginVertical: -space.sm },
});
