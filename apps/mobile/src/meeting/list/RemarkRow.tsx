import { isChair, isFrontMatter, type Matcher, type Remark } from '@parliament/minutes';
import { hitsInRemark, type Side } from '@parliament/minutes/reading';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import TypesetText from '@/components/typeset/TypesetText';
import { themedStyles } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';
import type { DrawnText } from './drawn-text';
import OpeningCard from './OpeningCard';
import SpeakerLine from './SpeakerLine';

interface Props {
  remark: Remark;
  side: Side | undefined;
  isTarget: boolean;
  findHits: Matcher | undefined;
  currentHit: number | undefined;
  /** Offsets whose folds the reader has opened. */
  unfolded: readonly number[];
  /** The offset that was jumped to, if it is in this remark. */
  spotOffset: number | undefined;
  drawn: DrawnText;
  onReveal: (speechOrder: number, offset: number) => void;
  onActions: (remark: Remark) => void;
}

/** A bubble, the chair's centred note, or the card for record 0. */
export default function RemarkRow(props: Props): ReactElement {
  const { remark, side, isTarget, findHits, currentHit, unfolded, spotOffset, drawn, onReveal, onActions } =
    props;
  const styles = useStyles();
  const { speechOrder, speechId } = remark;
  const isNote = isChair(remark);
  const revealed = spotOffset ? [...unfolded, spotOffset] : unfolded;
  const text = (
    <TypesetText
      remark={remark}
      look={isNote || isFrontMatter(remark) ? 'note' : 'bubble'}
      hits={findHits ? hitsInRemark(remark, findHits) : []}
      currentHit={currentHit}
      revealed={revealed}
      onReveal={(offset) => onReveal(speechOrder, offset)}
      refOfBlock={(block) => drawn.refOfBlock(speechOrder, block)}
    />
  );

  function onLongPress(): void {
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
    onActions(remark);
  }

  return (
    <View ref={drawn.refOfRow(speechOrder)} collapsable={false} style={styles.row}>
      {isFrontMatter(remark) ? (
        <OpeningCard record={remark} onShowPrinted={() => onReveal(speechOrder, 0)}>
          {revealed.length > 0 && text}
        </OpeningCard>
      ) : (
        // Not one element to a screen reader, which reads it by paragraph and has the actions button.
        <Pressable
          testID={`${isNote ? 'chair' : 'bubble'}-${speechId}`}
          role="article"
          accessible={false}
          tabIndex={-1}
          {...(isTarget && { 'aria-current': true })}
          onLongPress={onLongPress}
          style={[styles.remark, isNote ? styles.note : styles[side ?? 'left'], isTarget && styles.target]}
        >
          <SpeakerLine remark={remark} isTarget={isTarget} onActions={onActions} />
          <View style={isNote && styles.centred}>{text}</View>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: space.md, paddingVertical: space.xs + 2 },
  remark: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderRadius: radii.form,
    borderWidth: 2,
    borderColor: 'transparent',
    cursor: 'auto',
  },
  left: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    borderTopLeftRadius: radii.bar,
    backgroundColor: colors.card,
    borderColor: colors.border,
  },
  right: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.tealFill,
  },
  note: {
    alignSelf: 'center',
    maxWidth: '88%',
    paddingTop: 0,
    paddingBottom: space.sm,
    backgroundColor: colors.quiet,
  },
  centred: { alignSelf: 'center', maxWidth: '100%' },
  target: { borderColor: colors.current },
}));
