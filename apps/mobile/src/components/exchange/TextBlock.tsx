import type { Span } from '@parliament/minutes';
import { piecesOf, type Block } from '@parliament/minutes/reading';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import AppText from '@/components/AppText';
import HighlightedText from '@/components/HighlightedText';
import { themedStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';

export default function TextBlock({ block, hits }: { block: Block; hits: readonly Span[] }): ReactElement {
  const styles = useStyles();
  if (block.kind === 'rule') return <View style={styles.rule} />;
  const isProse = block.kind === 'paragraph';
  return (
    <AppText
      variant={isProse ? 'body' : 'detail'}
      color={isProse ? 'body' : 'muted'}
      style={(block.kind === 'direction' || block.kind === 'time') && styles.apart}
    >
      {piecesOf(block, hits).map(({ start, text, hit, isNote }) => (
        <Text key={start} style={isNote && styles.note}>
          <HighlightedText text={text} hits={hit ? [{ start: 0, end: text.length }] : []} />
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { height: 1, marginVertical: space.xs, marginHorizontal: space.xxl, backgroundColor: colors.border },
  apart: { textAlign: 'center' },
  note: { color: colors.muted },
}));
